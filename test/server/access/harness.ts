import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../../../contract/errors';
import type { ClientEvent } from '../../../contract/realtime';
import { generateStudents, toOneRosterData } from '../../../dev/support/generated-roster';
import { startOneRosterServer } from '../../../dev/support/oneroster-server';
import { addFixture } from '../../../dev/support/route-table/fixture';
import {
    getOperationName,
    isEndpoint,
    type Operation,
} from '../../../dev/support/route-table/operations';
import {
    buildRawRequest,
    sendRawRequest,
    type CallerCredentials,
    type RawResponse,
} from '../../../dev/support/route-table/request';
import type { SchoolBuilder } from '../../../dev/support/school-builder';
import { startTestServer } from '../../support/test-server';
import { connectTestSocket } from '../../support/test-socket';

export type Harness = Awaited<ReturnType<typeof startHarness>>;

/** Rows for `test.for`, whose title takes the name as `%s`. */
export function toTestCases<Target extends Operation>(operations: Target[]) {
    return operations.map((operation) => [getOperationName(operation), operation] as const);
}

/** Reports a refused handshake or event with the HTTP status of its error code. */
async function emitEvent(
    serverUrl: string,
    event: ClientEvent,
    { id = '', token = '' }: CallerCredentials,
    input: unknown,
): Promise<RawResponse> {
    const connection = await connectTestSocket(serverUrl, { id, token }).catch(
        (error: Error) => error,
    );
    if (connection instanceof Error) {
        return {
            status: HTTP_STATUS_BY_ERROR_CODE[connection.message as ErrorCode],
            text: connection.message,
        };
    }
    const acknowledgement = await connection.emitEvent(event, input);
    connection.socket.close();
    const errorCode: ErrorCode | undefined = acknowledgement.error?.code;
    return {
        status: errorCode ? HTTP_STATUS_BY_ERROR_CODE[errorCode] : 200,
        text: JSON.stringify(acknowledgement),
    };
}

/** A server whose only allowed school platform is a loopback one, with a clock that expires nothing. */
export async function startHarness() {
    const platform = await startOneRosterServer(toOneRosterData(generateStudents(2)));
    const server = await startTestServer({ PLATFORM_ALLOWED_ORIGINS: platform.origin });
    server.clock.freezeAt();

    return {
        server,
        addFixture: (school: SchoolBuilder, tag: string) =>
            addFixture(school, tag, platform.connection),
        invokeOperation(
            operation: Operation,
            {
                caller,
                input,
                upload,
            }: { caller: CallerCredentials; input: object; upload?: Buffer },
        ) {
            return isEndpoint(operation)
                ? sendRawRequest(server.url, buildRawRequest(operation, caller, input, upload))
                : emitEvent(server.url, operation, caller, input);
        },
        async stop() {
            await server.stop();
            platform.stop();
        },
    };
}
