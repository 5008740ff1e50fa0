import { generateStudents, toOneRosterData } from '../support/generated-roster';
import { startOneRosterServer } from '../support/oneroster-server';
import type { StandIn } from './stand-in';

/** Fixed, so that a saved connection outlives a restart. */
const PLATFORM_PORT = 8030;
const STUDENT_COUNT = 75;

export async function startDevSchoolPlatform(): Promise<StandIn> {
    const data = toOneRosterData(generateStudents(STUDENT_COUNT));
    const { origin, connection } = await startOneRosterServer(data, PLATFORM_PORT);
    return {
        settings: { PLATFORM_ALLOWED_ORIGINS: origin },
        hints: [
            'A school platform to connect, as admin, under Import roster:',
            `  address ${connection.baseUrl}, token address ${connection.tokenUrl}`,
            `  client ID ${connection.oauthClient}, client secret ${connection.secret}`,
        ],
    };
}
