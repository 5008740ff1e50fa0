export function createFakePush() {
    return {};
}
