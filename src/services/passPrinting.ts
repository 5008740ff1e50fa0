import QRCode from 'qrcode';
import type { SharedPassDay } from '../../contract/passes';
import type { School } from '../../contract/session';
import { formatCount } from '../../contract/text';
import { printDocument } from '../device/printer';
import { buildPassSheet, describeSharedPass, type PrintedPass } from '../utils/passSheet';
import { listSharedPasses } from './passesApi';
import { issueFirstPass, type PassIssuer } from './passIssuing';
import { readPin } from './pinStorage';
import { showToast } from './toasts';

/** Prints one slip for each of `days`, first issuing the passes that do not exist yet. */
export async function printSharedPasses(
    issuer: PassIssuer,
    school: School,
    listInput: { fetcherId: string; date: string },
    days: SharedPassDay[],
): Promise<void> {
    for (const day of days) await issueFirstPass(issuer, day, listInput.fetcherId);
    const issued = await listSharedPasses(listInput, { userId: issuer.userId });
    const dates = days.map(({ date }) => date);

    const passes: PrintedPass[] = [];
    for (const day of issued.days.filter(({ date }) => dates.includes(date))) {
        if (!day.pass) continue;
        passes.push({
            ...describeSharedPass(school, issued.fetcherName, day),
            pin: await readPin(issuer.sessionId, day.pass.id),
            qrSvg: { markup: await QRCode.toString(day.pass.code, { type: 'svg' }) },
        });
    }
    const skippedCount = days.length - passes.length;
    if (skippedCount > 0) {
        showToast(
            'info',
            `Left out ${formatCount(skippedCount, 'cancelled pass', 'cancelled passes')}.`,
        );
    }
    if (passes.length > 0) await printDocument(buildPassSheet(passes));
}
