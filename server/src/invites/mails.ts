import { INVITE_VALIDITY_DAYS, type IssuedInvite } from '../../../contract/invites';
import type { Mail } from '../mail/smtp';

export function buildInviteMail(to: string, schoolName: string, invite: IssuedInvite): Mail {
    return {
        to,
        subject: `${invite.isReminder ? 'Reminder: ' : ''}${schoolName} invites you to Bellward`,
        text: [
            `Hello ${invite.personName},`,
            `${schoolName} uses Bellward at dismissal, so that every child leaves with the right person.`,
            [
                `1. Open the Bellward app, or go to ${invite.appUrl}`,
                '2. Sign in with this e-mail address.',
                `3. Enter your invite code: ${invite.code}`,
            ].join('\n'),
            `The code works once, for ${INVITE_VALIDITY_DAYS} days. Please keep it to yourself.`,
        ].join('\n\n'),
    };
}

export function buildConfirmationMail(to: string, schoolName: string, appUrl: string): Mail {
    return {
        to,
        subject: `You have joined ${schoolName} on Bellward`,
        text: `The office has confirmed who you are. Open the Bellward app, or go to ${appUrl}`,
    };
}
