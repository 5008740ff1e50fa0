import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';
import { arrangementSchema, pickerArrangementSchema, type PlanResult } from '../contract/plans';
import { closeScreen, replaceScreen } from '../src/navigation/navigate';
import type { ScreenParams } from '../src/navigation/types';
import { arrangeOneTimePicker, arrangePickup } from '../src/services/plansApi';
import { showPlanResult } from '../src/services/planToasts';
import { useApiForm, type ApiForm } from './use-api-form';

const formSchema = z.discriminatedUnion(
    'mode',
    [arrangementSchema, pickerArrangementSchema.extend({ mode: z.literal('one_time') })],
    'Choose how they will get home.',
);

const BLANK_PICKER = { name: '', relation: '' };

type ParsedValues = z.output<typeof formSchema>;
export type ArrangementApiForm = ApiForm<z.input<typeof formSchema>, ParsedValues>;
type SavedArrangement = PlanResult & {
    studentIds: string[];
    date: string;
    fetcherId: string | null;
};

function leaveForm(saved: SavedArrangement): void {
    const { studentIds, pendingStudentIds, fetcherId, date } = saved;
    const isInEffect = pendingStudentIds.length < studentIds.length;
    showPlanResult(saved, 'Pickup arranged.');
    if (fetcherId && isInEffect) replaceScreen('SharedPass', { fetcherId, date });
    else closeScreen();
}

/** Saves an arrangement, then opens the fetcher's pass if there is one to share. */
export function useArrangementForm({
    studentId,
    guardianId,
    date,
}: ScreenParams['ArrangePickup']): ArrangementApiForm {
    const [pickerId] = useState(() => randomUUID());

    async function saveArrangement(values: ParsedValues): Promise<SavedArrangement> {
        if (values.mode !== 'one_time') {
            return { ...values, ...(await arrangePickup({ ...values, guardianId })) };
        }
        const input = { ...values, guardianId, fetcherId: pickerId };
        return { ...input, ...(await arrangeOneTimePicker(input)) };
    }

    return useApiForm({
        schema: formSchema,
        defaultValues: { studentIds: [studentId], date, ...BLANK_PICKER },
        save: saveArrangement,
        onSaved: leaveForm,
    });
}
