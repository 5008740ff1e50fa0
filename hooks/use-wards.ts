import type { UseQueryResult } from '@tanstack/react-query';
import type { PickupUpdate } from '../contract/realtime';
import type { Ward } from '../contract/wards';
import { announceMessage } from '../src/device/screen-reader';
import { buildQueryKey, invalidateTopics, queryClient } from '../src/services/queryClient';
import { listWards } from '../src/services/wardsApi';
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

function applyWardUpdate<Target extends Ward>(ward: Target, update: PickupUpdate): Target {
    return ward.pickup ? { ...ward, pickup: applyPickupUpdate(ward.pickup, update) } : ward;
}

/** Applies each status change to the cached wards, so that a bell causes no refetch, and announces it. */
export function useLiveWardUpdates(): void {
    const queryKey = buildQueryKey(listWards, useFirstGuardianId(), {});
    useServerEvent('pickup:update', (update) => {
        // A guardian who is also staff gets the whole school's updates, which carry no notification.
        if (!update.notification) return;
        queryClient.setQueryData<Ward[]>(queryKey, (wards) =>
            wards?.map((ward) => applyWardUpdate(ward, update)),
        );
        announceMessage(update.notification.body);

        const mayChangeCollector = ['release', 'correction'].includes(update.notification.kind);
        const mayBeOverwritten = queryClient.isFetching({ queryKey }) > 0;
        if (mayChangeCollector || mayBeOverwritten) void invalidateTopics(['plans']);
    });
}
