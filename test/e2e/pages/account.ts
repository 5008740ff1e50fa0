import { expect, type Page } from '@playwright/test';
import type { MailInbox } from '../../../dev/support/mail-inbox';
import { listSignInCodes } from '../../support/account-scenarios';
import { fillField, pressButton } from '../support/actions';

/** Returns the code once its mail has arrived. */
export async function requestCode(page: Page, inbox: MailInbox, email: string) {
    const earlierCodeCount = listSignInCodes(inbox, email).length;
    await fillField(page, 'E-mail address', email);
    await pressButton(page, 'Send me a code');
    await expect.poll(() => listSignInCodes(inbox, email).length).toBeGreaterThan(earlierCodeCount);
    return listSignInCodes(inbox, email).at(-1)!;
}

/** The last digit submits the form. */
export function enterSignInCode(page: Page, code: string) {
    return fillField(page, 'Sign-in code', code);
}

export async function signIn(page: Page, inbox: MailInbox, email: string) {
    await enterSignInCode(page, await requestCode(page, inbox, email));
}

export async function enterInviteCode(page: Page, code: string) {
    await fillField(page, 'Invite code', code);
    await pressButton(page, 'Join');
}

export async function enterDetails(page: Page, name: string) {
    await fillField(page, 'Full name', name);
    await fillField(page, 'Phone number', '(202) 555-0163');
    await pressButton(page, 'Continue');
    await expect(page.getByRole('heading', { name })).toBeVisible();
}
