/** A page cannot open its browser's settings. */
export async function openAppSettings(): Promise<boolean> {
    return false;
}
