import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { routeGroups } from '../../src/navigation/routes';

const ACCESSIBILITY_DIRECTORY = path.join(__dirname, '../e2e/accessibility');
/** Matches `auditScreen(page, 'Name')`, and `screenName: 'Name'` in a table of screens to audit. */
const AUDITED_NAME_PATTERN = /(?:auditScreen\(\w+,|screenName:) '(\w+)/gi;

function listAuditedScreenNames() {
    return readdirSync(ACCESSIBILITY_DIRECTORY)
        .map((fileName) => readFileSync(path.join(ACCESSIBILITY_DIRECTORY, fileName), 'utf8'))
        .flatMap((source) => [...source.matchAll(AUDITED_NAME_PATTERN)])
        .map(([, screenName]) => screenName);
}

test('every screen in the route table has an accessibility audit', () => {
    const auditedNames = listAuditedScreenNames();

    const screenNames = routeGroups.flatMap(({ screens }) => screens.map(({ name }) => name));

    expect(screenNames.filter((name) => !auditedNames.includes(name))).toEqual([]);
});
