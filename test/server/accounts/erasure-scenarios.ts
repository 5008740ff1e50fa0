import { randomUUID } from 'node:crypto';
import { raw } from 'sql-template-tag';
import { deletionEndpoints } from '../../../contract/deletion';
import { messageEndpoints, type ThreadAddress } from '../../../contract/messages';
import type { Person, SchoolBuilder } from '../../../dev/support/school-builder';
import { sql } from '../../../server/src/database/database';

/** Returns every row, of the schema or the job queue, that contains one of `terms`. */
export async function searchAllTables({ context: { database } }: SchoolBuilder, terms: string[]) {
    const tables = await database.query<{ name: string }>(sql`
        SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
        WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    `);
    const matches: { table: string; row: string }[] = [];
    for (const { name } of tables) {
        const rows = await database.query<{ row: string }>(sql`
            SELECT entry::text AS row FROM ${raw(name)} entry
            WHERE entry::text ILIKE ANY (${terms.map((term) => `%${term}%`)})
        `);
        matches.push(...rows.map(({ row }) => ({ table: name, row })));
    }
    return matches;
}

/** Requests the deletion and has a new admin carry it out. Returns that admin. */
export async function erasePerson(school: SchoolBuilder, person: Pick<Person, 'id' | 'call'>) {
    const admin = await school.addPerson('admin');
    await person.call(deletionEndpoints.requestDeletion);
    await admin.call(deletionEndpoints.erasePerson, { userId: person.id });
    return admin;
}

export async function sendMessage(sender: Person, address: Partial<ThreadAddress>, body: string) {
    const { threadId } = await sender.call(messageEndpoints.startThread, {
        studentId: null,
        personId: null,
        ...address,
    });
    await sender.call(messageEndpoints.sendMessage, { threadId, messageId: randomUUID(), body });
    return threadId;
}

/** Tests share a database, so each one that searches it passes names of its own. */
export async function addErasureFamily(
    school: SchoolBuilder,
    names: { guardian?: string; teacher?: string } = {},
) {
    const teacher = await school.addPerson('staff', { name: names.teacher });
    const guardian = await school.addPerson('guardian', { name: names.guardian });
    const coGuardian = await school.addPerson('guardian', { name: 'Daniel Okafor' });
    await school.addTeam({ members: [teacher] });
    const classId = await school.addClass({ label: '2 Maple', teachers: [teacher] });
    const addWard = (name: string) =>
        school.addStudent({ name, classId, guardians: [guardian, coGuardian] });
    return { teacher, guardian, coGuardian, addWard, maya: await addWard('Maya Okafor') };
}
