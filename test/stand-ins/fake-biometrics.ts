export function createFakeBiometrics() {
    return {};
}
