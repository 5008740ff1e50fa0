import { useMutation } from '@tanstack/react-query';
import { invalidateAfterSave } from '../src/services/queryClient';
import { hideRetryToast, showErrorToast } from '../src/services/toasts';

type Options<Input, Output> = {
    onSuccess?: (output: Output, input: Input) => void;
    /** Replaces the error toast. */
    onError?: (error: Error, retry: () => void) => void;
};

export type ApiMutation<Input> = {
    run: (input: Input) => void;
    isPending: boolean;
    /** The input of the latest call while it is pending, to put the spinner on the right row. */
    pendingInput: Input | undefined;
};

/** Runs a change on the server, then refetches what is on screen. A failure shows a toast. */
export function useApiMutation<Input, Output>(
    mutate: (input: Input) => Promise<Output>,
    { onSuccess, onError = showErrorToast }: Options<Input, Output> = {},
): ApiMutation<Input> {
    type Attempt = { input: Input; retry: () => void };
    const mutation = useMutation({
        mutationFn: ({ input }: Attempt) => mutate(input),
        onSuccess: (output, { input }) => void onSuccess?.(output, input),
        onError: (error, { retry }) => onError(error, retry),
        // Deferred, so that a screen which `onSuccess` closes does not refetch a deleted record.
        onSettled: () => void setTimeout(invalidateAfterSave),
    });

    const { isPending, variables } = mutation;

    function run(input: Input): void {
        // The former attempt's error would stay beside this one's result, and retry its old input.
        if (variables) hideRetryToast(variables.retry);
        const attempt: Attempt = { input, retry: () => mutation.mutate(attempt) };
        mutation.mutate(attempt);
    }

    return { run, isPending, pendingInput: isPending ? variables.input : undefined };
}
