import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Coordinates } from '../../../contract/geo';
import { STOPS } from '../../support/bus-scenarios';
import { fillField, pressButton } from '../support/actions';

export function toGeolocation({ lat, lng }: Coordinates) {
    return { latitude: lat, longitude: lng };
}

/** Options for `openApp`: a device at the first stop, with location allowed. */
export const LOCATED_DEVICE: BrowserContextOptions = {
    permissions: ['geolocation'],
    geolocation: toGeolocation(STOPS[0]),
};

export function getRiderRow(page: Page, name: string) {
    return page.getByTestId('rider-row').filter({ hasText: name });
}

export function getVehiclePin(page: Page) {
    return page.getByTestId('map-pin-vehicle');
}

export async function endRun(page: Page) {
    await pressButton(page, 'End run');
    await pressButton(page, 'Every seat is empty');
}

export async function addStop(page: Page, label: string, position: string) {
    await pressButton(page, 'Add stop');
    await fillField(page, 'Stop name', label);
    await fillField(page, 'Position', position);
    await pressButton(page, 'Done');
}
