import type { Context } from '../context';
import { sql } from '../database/database';
import { enqueueMail } from '../mail/queue';

type MailDetails = { email: string | null; schoolName: string; officePhone: string | null };

/** Mails a user at once, whatever their settings and even if they have not joined. */
export async function sendUrgentMail(
    transaction: Context,
    userId: string,
    { subject, body }: { subject: string; body: string },
): Promise<void> {
    const { email, schoolName, officePhone } = await transaction.database.queryOne<MailDetails>(sql`
        SELECT coalesce(accounts.email, users.email) AS email, schools.name AS school_name, office_phone
        FROM users
        JOIN schools ON schools.id = users.school_id
        LEFT JOIN accounts ON accounts.id = users.auth_id
        WHERE users.id = ${userId}
    `);
    if (!email) return;
    const signature = [schoolName, officePhone].filter(Boolean).join(', ');
    const text = `${body}\n\nOpen it in Bellward: ${transaction.settings.PUBLIC_URL}\n\n${signature}`;
    await enqueueMail(transaction, { to: email, subject, text }, { isUrgent: true });
}
