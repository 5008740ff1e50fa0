import DataLoader from 'dataloader';
import type { Context } from '../context';

/** Returns an output for each input, in order. */
type BatchFunction<Input, Output> = (
    context: Context,
    inputs: readonly Input[],
) => Promise<Output[]>;

/**
 * Merges the calls of one turn of the event loop that share a batch key into one call of
 * `runBatch`. The busier the server, the fewer statements a request costs.
 */
export function batchCalls<Input, Output>(
    runBatch: BatchFunction<Input, Output>,
    getBatchKey: (input: Input) => string = () => '',
): (context: Context, input: Input) => Promise<Output> {
    const loaderMapsByContext = new WeakMap<Context, Map<string, DataLoader<Input, Output>>>();
    return (context, input) => {
        const loadersByKey =
            loaderMapsByContext.get(context) ?? new Map<string, DataLoader<Input, Output>>();
        const batchKey = getBatchKey(input);
        const loader =
            loadersByKey.get(batchKey) ??
            new DataLoader((inputs: readonly Input[]) => runBatch(context, inputs), {
                cache: false,
                batchScheduleFn: setImmediate,
            });
        loaderMapsByContext.set(context, loadersByKey.set(batchKey, loader));
        return loader.load(input);
    };
}
