import type { Html } from '../../utils/html';

/** In a browser expo-print prints the app's own page, so the document goes in a hidden frame. */
export async function printDocument({ markup }: Html): Promise<void> {
    const frame = document.createElement('iframe');
    frame.title = 'Printed document';
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = markup;
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
}
