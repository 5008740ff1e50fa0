import type { PlanResult } from '../../contract/plans';
import { showToast } from './toasts';

/** Never reports plain success for a change that has not taken effect today. */
export function showPlanResult({ pendingStudentIds }: PlanResult, successMessage: string): void {
    if (pendingStudentIds.length === 0) showToast('success', successMessage);
    else
        showToast('info', 'It is past the cut-off, so today’s change needs the office’s approval.');
}
