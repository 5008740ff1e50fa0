import { writeFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { fillField, getButton, pressButton } from '../support/actions';

function getField(page: Page, label: string) {
    return page.getByRole('button', { name: new RegExp(`^${label}: `) });
}

function getDialog(page: Page, title: string | RegExp) {
    return page.getByRole('dialog', { name: title, exact: true });
}

async function selectChoice(page: Page, label: string, title: string) {
    await getField(page, label).click();
    await getDialog(page, label).getByRole('button', { name: title }).click();
}

export async function toggleChoices(page: Page, label: string, titles: string[]) {
    await getField(page, label).click();
    const dialog = getDialog(page, label);
    for (const title of titles) await dialog.getByRole('checkbox', { name: title }).click();
    await pressButton(dialog, 'Done');
}

/** Answers the open confirmation, whose title is a question. */
export function confirmAction(page: Page, confirmLabel: string) {
    return pressButton(getDialog(page, /\?$/), confirmLabel);
}

type UploadFile = { name: string; buffer: Buffer };

/** The browser opens a path at once, but takes seconds to decode a large buffer. */
async function writeUploadFile({ name, buffer }: UploadFile) {
    const filePath = test.info().outputPath(name);
    await writeFile(filePath, buffer);
    return filePath;
}

export async function chooseFiles(page: Page, buttonName: string, files: UploadFile[]) {
    const filePaths = await Promise.all(files.map(writeUploadFile));
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, buttonName);
    await (await fileChooser).setFiles(filePaths);
}

/** From Students, adds a student in a new class. It ends on the Student screen. */
export async function addStudentInNewClass(page: Page, name: string, classLabel: string) {
    await pressButton(page, 'Add student');
    await fillField(page, 'Full name', name);
    await pressButton(page, 'New class');
    await fillField(page, 'Class name', classLabel);
    await pressButton(page, 'Save class');
    await expect(getButton(page, `Class: ${classLabel}`)).toBeVisible();
    await pressButton(page, 'Save student');
    await expect(getButton(page, 'Add guardian')).toBeVisible();
}

/** From the Student screen, adds a new guardian and links them. */
export async function addNewGuardian(
    page: Page,
    { name, relation, email }: { name: string; relation: string; email: string },
) {
    await pressButton(page, 'Add guardian');
    await fillField(page, 'Full name', name);
    await fillField(page, 'Relation', relation);
    await fillField(page, 'E-mail', email);
    await pressButton(page, 'Link guardian');
    await expect(getButton(page, `Unlink ${name}`)).toBeVisible();
}

/** From Teams, adds a team. */
export async function addTeam(
    page: Page,
    team: { name: string; gate: string; leadName: string; classLabels: string[] },
) {
    await pressButton(page, 'Add team');
    await fillField(page, 'Team name', team.name);
    await fillField(page, 'Gate', team.gate);
    await selectChoice(page, 'Lead', team.leadName);
    await toggleChoices(page, 'Classes', team.classLabels);
    await pressButton(page, 'Save team');
    await expect(getButton(page, `Edit ${team.name}`)).toBeVisible();
}
