import type { UseQueryResult } from '@tanstack/react-query';
import { OPEN_STATUSES } from '../contract/pickup-status';
import type { PickupUpdate } from '../contract/realtime';
import type { Ward } from '../contract/wards';
import { announceMessage } from '../src/device/screen-reader';
import { buildQueryKey, invalidateTopics, queryClient } from '../src/services/queryClient';
import { listWards } from '../src/services/wardsApi';
import { getStatusAppearance } from '../src/utils/pickupLabels';
import { applyPickupUpdate } from '../src/utils/pickupUpdates';
import { useApiQuery } from './use-api-query';
import { useIdentity } from './use-identity';
import { useServerEvent } from './use-server-event';

/** The list spans schools, so it is always requested as one user and survives a switch of school. */
function useFirstGuardianId(): string | undefined {
    return useIdentity().account.users.find(({ role }) => role === 'guardian')?.id;
}

/** The wards of all of the account's schools. */
export function useWards(): UseQueryResult<Ward[]> {
    return useApiQuery(
        listWards,
        {},
        {
            userId: useFirstGuardianId(),
            topics: ['account', 'people', 'pickups', 'plans'],
            isPersisted: true,
        },
    );
}

/** Returns `ward` itself when `update` is about another pickup or is not newer. */
function applyWardUpdate<Target extends Ward>(ward: Target, update: PickupUpdate): Target {
    const pickup = ward.pickup && applyPickupUpdate(ward.pickup, update);
    return pickup === ward.pickup ? ward : { ...ward, pickup };
}

/** A departure and its correction also change who collected, which `update` does not carry. */
function changesDeparture({ pickup }: Ward, update: PickupUpdate): boolean {
    return (
        !!pickup && OPEN_STATUSES.includes(pickup.status) !== OPEN_STATUSES.includes(update.status)
    );
}

/** Applies each status change to the cached wards, so that a bell causes no refetch, and announces it. */
export function useLiveWardUpdates(): void {
    const queryKey = buildQueryKey(listWards, useFirstGuardianId(), {});
    useServerEvent('pickup:update', (update) => {
        const { data: wards = [], fetchStatus } = queryClient.getQueryState<Ward[]>(queryKey) ?? {};
        // A response in flight may predate `update`.
        if (fetchStatus === 'fetching') void invalidateTopics(['plans']);

        const changedWard = wards.find((ward) => applyWardUpdate(ward, update) !== ward);
        if (!changedWard) return;
        queryClient.setQueryData(
            queryKey,
            wards.map((ward) => applyWardUpdate(ward, update)),
        );
        announceMessage(
            `${changedWard.name}: ${getStatusAppearance(update.status, update.outcome).label}`,
        );
        if (changesDeparture(changedWard, update)) void queryClient.invalidateQueries({ queryKey });
    });
}
