import { joinLines } from '../../support/roster-scenarios';

export const MAYA = '1,Maya Okafor,2 Maple,Grace Okafor,grace@example.org';
export const LEO = '2,Leo Okafor,5 Cedar,Grace Okafor,grace@example.org';

export function buildFile(...rows: string[]) {
    return joinLines('ID,Name,Class,Parent name,Parent e-mail', ...rows);
}
