const MESSAGE_LIFETIME_MS = 5000;

// A screen reader watches only live regions that were in the document before their text changed.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('role', 'log');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
    'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

/** react-native-web's `announceForAccessibility` does nothing. */
export function announceMessage(message: string): void {
    const line = document.createElement('p');
    line.textContent = message;
    liveRegion.append(line);
    setTimeout(() => line.remove(), MESSAGE_LIFETIME_MS);
}

/** A browser announces an element with `role="alert"` by itself. */
export function announceAlert(_message: string): void {}
