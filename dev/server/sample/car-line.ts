import { carLineEndpoints } from '../../../contract/car-line';
import type { NewSample } from './types';

const WAITING_CAR_COUNT = 3;

export async function seedCarLine({ awaitingFamilies }: NewSample): Promise<void> {
    let carCount = 0;
    for (const { guardian } of awaitingFamilies) {
        const { children } = await guardian.call(carLineEndpoints.getOwnLineStatus);
        const gate = children.find(({ isPlanned }) => isPlanned)?.gate;
        if (!gate) continue;
        await guardian.call(carLineEndpoints.joinCarLine, { gate });
        carCount++;
        if (carCount === WAITING_CAR_COUNT) return;
    }
}
