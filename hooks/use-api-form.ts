import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
    useForm,
    type DefaultValues,
    type FieldValues,
    type Path,
    type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../contract/errors';
import { hideRetryToast, showErrorToast } from '../src/services/toasts';
import { useApiMutation } from './use-api-mutation';

type Options<Values extends FieldValues, Parsed, Output> = {
    /** The contract's own schema, or a part of it, so that form and server apply the same rules. */
    schema: z.ZodType<Parsed, Values>;
    defaultValues: DefaultValues<NoInfer<Values>>;
    save: (values: Parsed) => Promise<Output>;
    onSaved?: (output: Output) => void;
};

export type FormSubmission = {
    submit: () => void;
    isSubmitting: boolean;
    hasUnsavedChanges: boolean;
};

export type ApiForm<Values extends FieldValues, Parsed = Values> = FormSubmission &
    Pick<UseFormReturn<Values, unknown, Parsed>, 'control' | 'setValue' | 'reset'>;

/** A validated form that saves to the server, and keeps what was typed when the save fails. */
export function useApiForm<Values extends FieldValues, Parsed, Output>({
    schema,
    defaultValues,
    save,
    onSaved,
}: Options<Values, Parsed, Output>): ApiForm<Values, Parsed> {
    const { control, setValue, reset, getValues, setError, handleSubmit, formState } = useForm<
        Values,
        unknown,
        Parsed
    >({
        resolver: zodResolver(schema),
        defaultValues,
    });
    const [lastSave, setLastSave] = useState<{ output: Output } | null>(null);
    const retryRef = useRef<() => void>(null);

    function showSaveError(error: Error, retry: () => void): void {
        retryRef.current = retry;
        const fieldErrors = Object.entries((error instanceof ApiError && error.fieldErrors) || {});
        const ownErrors = fieldErrors.filter(([name]) => name in getValues());
        ownErrors.forEach(([name, message]) => setError(name as Path<Values>, { message }));
        if (ownErrors.length === 0) showErrorToast(error, retry);
    }

    const mutation = useApiMutation(save, {
        onSuccess: (output) => {
            reset(getValues());
            setLastSave({ output });
        },
        onError: showSaveError,
    });

    // Runs after the form has rendered as saved, so that leaving does not ask to discard changes.
    const handleSaved = useEffectEvent((output: Output) => onSaved?.(output));
    useEffect(() => {
        if (lastSave) handleSaved(lastSave.output);
    }, [lastSave]);

    // Once the form is closed, the toast's Retry would save values that the user has discarded.
    useEffect(() => {
        return () => {
            if (retryRef.current) hideRetryToast(retryRef.current);
        };
    }, []);

    function submit(): void {
        if (!mutation.isPending) void handleSubmit((values) => mutation.run(values))();
    }

    return {
        control,
        setValue,
        reset,
        submit,
        isSubmitting: mutation.isPending,
        hasUnsavedChanges: formState.isDirty,
    };
}
