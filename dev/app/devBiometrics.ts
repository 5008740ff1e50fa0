export { biometrics as devBiometrics } from '../../src/device/biometrics';
