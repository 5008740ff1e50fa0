import type { Context } from '../context';
import { sql } from '../database/database';

export async function deleteRosterImports({ database }: Context, schoolId: string): Promise<void> {
    await database.query(sql`DELETE FROM roster_imports WHERE school_id = ${schoolId}`);
}
