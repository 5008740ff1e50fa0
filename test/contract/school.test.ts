import { expect } from 'vitest';
import { rosterImportEndpoints } from '../../contract/roster-import';
import { schoolEndpoints, type CalendarPeriod } from '../../contract/school';
import { sessionEndpoints } from '../../contract/session';
import { describeContract } from './targets';

describeContract((test) => {
    test('saved school details reach a guardian’s account', async ({ target }) => {
        const details = {
            name: 'Birch Lane School',
            timezone: 'Europe/London',
            dismissalTime: '15:30',
            officePhone: '020 7946 0000',
            changeCutoffTime: '13:00',
            lateAfterMinutes: 20,
        };

        await target.callers.admin(schoolEndpoints.updateSchoolDetails, details);

        expect(await target.callers.guardian(sessionEndpoints.getAccount)).toMatchObject({
            schools: [details],
        });
    });

    test('a holiday is listed as one period', async ({ target }) => {
        const period: CalendarPeriod = {
            startDate: '2027-02-15',
            endDate: '2027-02-23',
            kind: 'holiday',
            label: 'Winter break',
            dismissalTime: null,
        };

        await target.callers.admin(schoolEndpoints.saveCalendarPeriod, period);

        expect(await target.callers.guardian(schoolEndpoints.listCalendarPeriods)).toEqual([
            period,
        ]);
    });

    test('a skipped step shows in the set-up status', async ({ target }) => {
        await target.callers.admin(schoolEndpoints.skipSetupStep, { step: 'routes' });

        expect(await target.callers.admin(schoolEndpoints.getSetupStatus)).toMatchObject({
            studentCount: 2,
            skippedSteps: ['routes'],
        });
    });

    test('a new school has no import', async ({ target }) => {
        expect(await target.callers.admin(rosterImportEndpoints.getRosterImport)).toEqual({
            rosterImport: null,
        });
    });
});
