import type { CallTarget, Thread } from '../../../contract/messages';
import type { Role } from '../../../contract/roles';
import { formatNames } from '../../../contract/text';
import { OFFICE_NAME } from './contact-queries';
import type { ThreadRow } from './thread-queries';

/** A number reaches a guardian only if its owner shares it. Otherwise Call dials the office. */
export function selectCallTarget(
    { counterparts, officePhone }: Pick<ThreadRow, 'counterparts' | 'officePhone'>,
    viewerRole: Role,
): CallTarget | null {
    const person = counterparts.find(
        ({ phone, sharesPhone }) => phone && (sharesPhone || viewerRole !== 'guardian'),
    );
    if (person?.phone) return { name: person.name, phone: person.phone, isOffice: false };
    return officePhone ? { name: OFFICE_NAME, phone: officePhone, isOffice: true } : null;
}

export function toThread(row: ThreadRow, viewerRole: Role): Thread {
    const { counterparts, isWithOffice, officePhone, ...thread } = row;
    return {
        ...thread,
        counterpartIds: counterparts.map(({ id }) => id),
        title: isWithOffice ? OFFICE_NAME : formatNames(counterparts),
        callTarget: row.canSend
            ? selectCallTarget({ counterparts, officePhone }, viewerRole)
            : null,
    };
}
