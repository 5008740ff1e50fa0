/** The server that serves the browser app also answers its calls. */
export function getServerUrl(): string {
    return window.location.origin;
}
