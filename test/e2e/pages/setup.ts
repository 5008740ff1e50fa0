import type { Page } from '@playwright/test';
import type { OneRosterServer } from '../../../dev/support/oneroster-server';
import { fillField, pressButton } from '../support/actions';
import { chooseFiles } from './office';

export function uploadRosterFile(page: Page, name: string, content: string | Buffer) {
    return chooseFiles(page, 'Upload a file', [{ name, buffer: Buffer.from(content) }]);
}

export async function submitConnection(page: Page, connection: OneRosterServer['connection']) {
    await fillField(page, 'Platform address', connection.baseUrl);
    await fillField(page, 'Token address', connection.tokenUrl!);
    await fillField(page, 'Client ID', connection.oauthClient!);
    await page.getByLabel('Client secret').fill(connection.secret);
    await pressButton(page, 'Save and test');
}
