import { getRandomValues, randomUUID } from 'node:crypto';
import { drawPinCandidates, passesEndpoints } from '../../../contract/passes';
import { plansEndpoints } from '../../../contract/plans';
import { sql } from '../../../server/src/database/database';
import type { NewSample, SampleFamily } from './types';

/** A family whose plan no other part of the sample changes. */
const FAMILY_INDEX = 1;

type IssuedPass = { passId: string; pin: string };

function issuePass(
    { guardian }: SampleFamily,
    date: string,
    fetcherId?: string,
): Promise<IssuedPass> {
    const pinCandidates = drawPinCandidates(getRandomValues);
    return guardian.call(passesEndpoints.issuePass, {
        passId: randomUUID(),
        date,
        fetcherId,
        pinCandidates,
    });
}

async function seedPicker({ school, hints }: NewSample, family: SampleFamily): Promise<void> {
    const picker = { fetcherId: randomUUID(), name: 'Ana Ruiz', relation: 'Neighbour' };
    const date = school.getToday();
    await family.guardian.call(plansEndpoints.arrangeOneTimePicker, {
        ...picker,
        date,
        studentIds: [family.student.id],
    });
    const { pin } = await issuePass(family, date, picker.fetcherId);
    hints.push(`PIN ${pin} is ${picker.name}’s, who collects ${family.student.name} today.`);
}

/** The API issues no pass for a past date, so this one is issued for today and backdated. */
async function seedYesterdaysPin(
    { school, hints }: NewSample,
    family: SampleFamily,
): Promise<void> {
    const { passId, pin } = await issuePass(family, school.getToday());
    await school.context.database.query(
        sql`UPDATE passes SET date = date - 1 WHERE id = ${passId}`,
    );
    hints.push(`PIN ${pin} is from yesterday, and is refused.`);
}

export async function seedPasses(sample: NewSample): Promise<void> {
    const family = sample.awaitingFamilies[FAMILY_INDEX];
    if (!family) throw new Error(`awaitingFamilies has no index ${FAMILY_INDEX}`);
    await seedPicker(sample, family);
    await seedYesterdaysPin(sample, family);
}
