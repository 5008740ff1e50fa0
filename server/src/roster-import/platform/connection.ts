import { ApiError } from '../../../../contract/errors';
import type {
    PlatformConnection,
    PlatformConnectionInput,
} from '../../../../contract/school-platform';
import type { Context } from '../../context';
import { createFieldError } from '../../http/errors';
import { decryptText, encryptText } from '../../security/secrets';
import { OneRosterClient, type PlatformCredentials } from './client';
import { describeForbiddenOrigin, isProtocolAllowed } from './http';
import { findConnection, upsertConnection } from './queries';

const SECRET_PURPOSE = 'platform-secret';
/** Shorter than the app's own timeout, so that the admin learns which side did not answer. */
const TEST_TIMEOUT_MS = 8000;

function getSecretRecipient({ authMethod, baseUrl, tokenUrl }: PlatformConnection): string | null {
    return authMethod === 'bearer_token' ? baseUrl : tokenUrl;
}

/** Keeping the secret for a new address would let an admin read it from a server of their own. */
async function requireStoredSecret(
    context: Context,
    schoolId: string,
    connection: PlatformConnection,
): Promise<string> {
    const stored = await findConnection(context, schoolId);
    if (!stored) throw createFieldError('secret', 'Enter the secret.');
    if (getSecretRecipient(stored) === getSecretRecipient(connection))
        return stored.encryptedSecret;
    throw createFieldError('secret', 'The address has changed, so enter the secret again.');
}

export async function saveConnection(
    context: Context,
    schoolId: string,
    { secret, ...connection }: PlatformConnectionInput,
): Promise<void> {
    for (const field of ['baseUrl', 'tokenUrl'] as const) {
        const url = connection[field];
        if (url && !isProtocolAllowed(url, context.settings.PLATFORM_ALLOWED_ORIGINS)) {
            throw createFieldError(field, describeForbiddenOrigin(new URL(url).origin));
        }
    }
    const encryptedSecret = secret
        ? await encryptText(context.settings, SECRET_PURPOSE, secret)
        : await requireStoredSecret(context, schoolId, connection);
    await upsertConnection(context, schoolId, { ...connection, encryptedSecret });
}

export async function requireCredentials(
    context: Context,
    schoolId: string,
): Promise<PlatformCredentials> {
    const stored = await findConnection(context, schoolId);
    if (!stored) throw new ApiError('conflict', 'Connect your school platform first.');
    const { encryptedSecret, ...connection } = stored;
    const secret = await decryptText(context.settings, SECRET_PURPOSE, encryptedSecret).catch(
        () => {
            throw new ApiError(
                'conflict',
                'The saved secret can no longer be read. Enter it again.',
            );
        },
    );
    return { ...connection, secret };
}

export async function testConnection(context: Context, schoolId: string): Promise<void> {
    const client = new OneRosterClient(await requireCredentials(context, schoolId), {
        allowedOrigins: context.settings.PLATFORM_ALLOWED_ORIGINS,
        retryDelaysMs: [],
        signal: AbortSignal.timeout(TEST_TIMEOUT_MS),
    });
    await client.fetchPage('users', 0, 1);
}
