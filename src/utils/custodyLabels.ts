import type { CustodyKind, CustodyWarning } from '../../contract/custody';

export const CUSTODY_LABELS: Record<CustodyKind, string> = {
    view_only: 'May see, may not collect',
    barred: 'Barred',
};

export function describeRestriction({
    kind,
    personName,
}: Pick<CustodyWarning, 'kind' | 'personName'>): string {
    return kind === 'barred' ? `${personName} is barred` : `${personName} may not collect`;
}
