export function isLoopbackUrl(url: string): boolean {
    return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

/** Plain HTTP is accepted only where the traffic never leaves the device. */
export function isSecureOrLoopbackUrl(url: string): boolean {
    return new URL(url).protocol === 'https:' || isLoopbackUrl(url);
}
