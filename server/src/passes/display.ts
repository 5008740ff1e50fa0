import {
    QR_PERIOD_MS,
    SHARED_PASS_DAY_COUNT,
    type OwnPass,
    type RotatingCode,
    type SharedPassDay,
} from '../../../contract/passes';
import { addDays, toInstant } from '../../../contract/school-time';
import type { Context } from '../context';
import type { Actor } from '../session/authenticate';
import { encodeQrCode } from './qr-code';
import {
    listCollectableWards,
    listDevicePasses,
    listFetcherDays,
    type DevicePass,
} from './queries';

/** The current period and the thirty after it. */
const ROTATING_CODE_COUNT = 31;

function buildRotatingCodes({ settings, clock }: Context, pass: DevicePass): RotatingCode[] {
    const currentPeriod = Math.floor(clock.now().getTime() / QR_PERIOD_MS);
    return Array.from({ length: ROTATING_CODE_COUNT }, (_, index) => {
        const expiresAt = new Date((currentPeriod + index + 1) * QR_PERIOD_MS);
        const code = encodeQrCode(settings, { ...pass, expiresAt });
        return { code, expiresAt: expiresAt.toISOString() };
    });
}

/** A dismissal time can move after a pass is printed, so the payload only bounds it by its date. */
function buildStaticCode({ settings }: Context, timezone: string, pass: DevicePass): string {
    const expiresAt = toInstant(addDays(pass.date, 1), '00:00', timezone);
    return encodeQrCode(settings, { ...pass, expiresAt });
}

export async function getOwnPass(context: Context, actor: Actor): Promise<OwnPass> {
    const [wards, [pass]] = await Promise.all([
        listCollectableWards(context, actor),
        listDevicePasses(context, actor, actor.userId, actor.today),
    ]);
    const isUsable = pass && !pass.isRevoked && wards.length > 0;
    return {
        date: actor.today,
        wards,
        pass: isUsable ? { id: pass.id, codes: buildRotatingCodes(context, pass) } : null,
        isRevoked: pass?.isRevoked ?? false,
    };
}

export async function listSharedPassDays(
    context: Context,
    actor: Actor,
    fetcherId: string,
    fromDate: string,
): Promise<SharedPassDay[]> {
    const [days, passes] = await Promise.all([
        listFetcherDays(context, actor, fetcherId, { fromDate, dayCount: SHARED_PASS_DAY_COUNT }),
        listDevicePasses(context, actor, fetcherId, fromDate),
    ]);
    return days.map((day) => {
        const pass = passes.find(({ date }) => date === day.date);
        if (!pass || pass.isRevoked) return { ...day, pass: null, isRevoked: pass !== undefined };
        const code = buildStaticCode(context, actor.timezone, pass);
        return { ...day, pass: { id: pass.id, code }, isRevoked: false };
    });
}
