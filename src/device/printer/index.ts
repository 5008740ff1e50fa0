import * as Print from 'expo-print';
import type { Html } from '../../utils/html';

export async function printDocument({ markup }: Html): Promise<void> {
    try {
        await Print.printAsync({ html: markup });
    } catch (error) {
        // iOS rejects when its print dialog is closed without printing.
        const isCancelled =
            error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
        if (!isCancelled) throw error;
    }
}
