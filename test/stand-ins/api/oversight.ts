import { dayClosingEndpoints } from '../../../contract/day-closing';
import { paperEndpoints } from '../../../contract/paper';
import { UNRESOLVED_STATUSES } from '../../../contract/pickup-status';
import { recordEndpoints } from '../../../contract/record';
import type { MemoryApi } from './memory-api';

const NO_HAND_OVER = {
    method: null,
    collectorName: null,
    collectorRelation: null,
    authorisedByName: null,
    isRestrictedRelease: false,
    gate: null,
    releasedByName: null,
};

export function registerOversightHandlers(api: MemoryApi) {
    const listRows = () =>
        api.state.students.map(({ pickup, name, classLabel, events }) => ({
            ...pickup,
            ...NO_HAND_OVER,
            studentName: name,
            classLabel,
            events,
            collectors: [],
            restrictedNames: [],
        }));

    api.handle(dayClosingEndpoints.listUnresolvedDays, () => []);
    api.handle(dayClosingEndpoints.getDayClosing, ({ date }) => ({
        date,
        pickupCount: listRows().length,
        unresolvedPickups: listRows().filter(({ status }) => UNRESOLVED_STATUSES.includes(status)),
        hasNoAttendance: false,
        closedAt: null,
        closedByName: null,
    }));
    api.handle(paperEndpoints.getPaperSheet, () => ({
        generatedAt: new Date().toISOString(),
        rows: listRows(),
    }));
    api.handle(paperEndpoints.getPaperEntry, ({ pickupId }) => ({
        row: listRows().find(({ id }) => id === pickupId)!,
        teamMembers: [{ ...api.state.people.staff.user, gate: 'Front gate' }],
    }));
    api.handle(recordEndpoints.getDayRecord, () => ({
        rows: listRows(),
        unattributedAttempts: [],
    }));
    api.handle(recordEndpoints.getPickupRecord, (input) => {
        const row = listRows().find(({ studentId }) => studentId === input.studentId)!;
        return {
            studentName: row.studentName,
            record: { ...row, enteredByName: null, failedAttempts: [], emergencies: [] },
        };
    });
    api.handle(recordEndpoints.listDayReports, () => []);
}
