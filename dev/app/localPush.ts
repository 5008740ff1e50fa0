export { push as localPush } from '../../src/device/push';
