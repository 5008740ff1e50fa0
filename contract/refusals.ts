import { z } from 'zod';
import { dateSchema, timestampSchema } from './fields';

/** Why a code or a release was refused. The keys are stored in `verification_attempts.refusal`. */
export const REFUSAL_TITLES = {
    unknown_code: 'Not a Bellward pass',
    wrong_pin: 'Wrong PIN',
    another_school: 'Code for another school',
    another_day: 'Code for another day',
    expired: 'Code expired',
    not_yet_valid: 'Code not valid yet',
    revoked: 'Pass cancelled',
    not_allowed: 'Not allowed to collect',
    locked: 'PIN locked',
    student_required: 'Choose the child first',
    already_released: 'Already released',
    card_closed: 'Verify again',
    not_on_team: 'Not on a pickup team',
    staff_restricted: 'Ask a colleague',
    not_this_person: 'Rejected: not this person',
} as const;

export type RefusalReason = keyof typeof REFUSAL_TITLES;
export const refusalReasonSchema = z.enum(Object.keys(REFUSAL_TITLES) as RefusalReason[]);

export const departureSchema = z.object({
    /** Continues "left", as in "with Ana Ruiz at Front gate". */
    detail: z.string(),
    staffName: z.string(),
    at: timestampSchema,
});
export type Departure = z.infer<typeof departureSchema>;

export const refusalSchema = z.object({
    reason: refusalReasonSchema,
    holderName: z.string().optional(),
    studentName: z.string().optional(),
    passDate: dateSchema.optional(),
    departure: departureSchema.optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

type RefusalFormatters = {
    formatTime: (timestamp: string) => string;
    formatDate: (date: string) => string;
};

export function describeDeparture(
    studentName: string,
    { detail, staffName, at }: Departure,
    formatTime: RefusalFormatters['formatTime'],
): string {
    return `${studentName} left ${detail}. Released by ${staffName} at ${formatTime(at)}.`;
}

/** The cause of a refusal and what to do next, in words for gate staff. */
export function describeRefusal(
    { reason, holderName = 'This person', studentName, passDate, departure }: Refusal,
    { formatTime, formatDate }: RefusalFormatters,
): string {
    const child = studentName ?? 'a child';
    switch (reason) {
        case 'unknown_code':
            return 'Ask them to open My pass, or to give their PIN.';
        case 'wrong_pin':
            return 'No pass at this school has that PIN today.';
        case 'another_school':
            return 'Ask them to choose this school in My pass.';
        case 'another_day':
            return `This code is for ${passDate ? formatDate(passDate) : 'another day'}. Ask for today’s pass.`;
        case 'expired':
            return 'Ask for the live QR in My pass, or call the guardian.';
        case 'not_yet_valid':
            return 'Their phone’s clock is wrong. Ask for their PIN.';
        case 'revoked':
        case 'not_this_person':
            return 'This pass no longer works. A guardian can issue a new one.';
        case 'not_allowed':
            return `${holderName} may not collect ${child} today. Send them to the office.`;
        case 'locked':
            return `Too many wrong PINs were given for ${child}. Scan their QR or call the guardian.`;
        case 'student_required':
            return 'After five wrong PINs, say who they are here for before you try another.';
        case 'already_released':
            return departure
                ? describeDeparture(child, departure, formatTime)
                : `${child} has left school.`;
        case 'card_closed':
            return `The check for ${child} is over five minutes old, or something has changed since.`;
        case 'not_on_team':
            return 'Only a member of a pickup team can release a child. Ask the office to add you.';
        case 'staff_restricted':
            return 'A custody restriction on this child names you, so someone else must verify and release.';
    }
}
