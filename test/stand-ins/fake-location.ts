export function createFakeLocation() {
    return {};
}
