import { MODE_BY_FETCHER_KIND, type Fetcher } from '../../contract/fetchers';
import type { PickupMode } from '../../contract/pickups';
import type { PlannableWard, WardPlan } from '../../contract/plans';
import { formatList, formatNames } from '../../contract/text';

/** One way home that a guardian can choose. */
export type PlanOption = {
    mode: PickupMode;
    fetcher?: Fetcher;
    title: string;
    subtitle: string;
    /** True when one of the wards cannot go home this way. `subtitle` then says why. */
    isDisabled?: boolean;
};

/** Unique among the options of one ward. */
export function getOptionKey({ mode, fetcher }: PlanOption): string {
    return fetcher?.id ?? mode;
}

function buildFetcherOption(fetcher: Fetcher, wards: PlannableWard[]): PlanOption {
    const unapprovedWards = wards.filter(({ id }) => !fetcher.studentIds.includes(id));
    const isDisabled = unapprovedWards.length > 0;
    return {
        mode: MODE_BY_FETCHER_KIND[fetcher.kind],
        fetcher,
        title: fetcher.name,
        subtitle: isDisabled
            ? `Not approved for ${formatNames(unapprovedWards)}`
            : formatFetcherRole(fetcher),
        isDisabled,
    };
}

function buildRouteOption(ward: PlannableWard, wards: PlannableWard[]): PlanOption {
    const wardsWithoutRoute = wards.filter(({ routeName }) => routeName === null);
    const isDisabled = wardsWithoutRoute.length > 0;
    const routeNames = new Set(wards.flatMap(({ routeName }) => routeName ?? []));
    const isCab = ward.defaultMode === 'cab';
    return {
        mode: isCab ? 'cab' : 'bus',
        title: isCab ? 'School cab' : 'Bus',
        subtitle: isDisabled
            ? `No route for ${formatNames(wardsWithoutRoute)}`
            : formatList([...routeNames]),
        isDisabled,
    };
}

export function formatFetcherRole({ kind, relation }: Fetcher): string {
    return kind === 'cab' ? `Cab · ${relation}` : relation;
}

/** The ways home of `plan.ward`, checked against all of `wards`, who are to leave together. */
export function listPlanOptions(
    { ward, fetchers, guardianName }: WardPlan,
    wards: PlannableWard[],
    isOffice: boolean,
): PlanOption[] {
    const hasConsent = wards.every(({ walkerConsent }) => walkerConsent);
    return [
        isOffice
            ? { mode: 'guardian', title: guardianName, subtitle: 'The guardian who phoned' }
            : { mode: 'guardian', title: 'I will collect', subtitle: 'With my own pass' },
        ...fetchers
            .filter(({ studentIds }) => studentIds.includes(ward.id))
            .map((fetcher) => buildFetcherOption(fetcher, wards)),
        ...(ward.routeName === null ? [] : [buildRouteOption(ward, wards)]),
        { mode: 'one_time', title: 'One-time picker', subtitle: 'Someone else, for this day only' },
        {
            mode: 'walk',
            title: 'Walks home',
            subtitle: hasConsent ? 'Staff sign them out' : 'Needs a guardian’s consent',
        },
    ];
}

/** The school dates on which the ward's pickup allows `permission`, earliest first. */
export function listOpenDates(
    { schoolDates, upcomingPickups }: WardPlan,
    permission: 'canArrange' | 'canReportAbsence',
): string[] {
    const closedDates = upcomingPickups
        .filter((pickup) => !pickup[permission])
        .map(({ date }) => date);
    return schoolDates.filter((date) => !closedDates.includes(date));
}
