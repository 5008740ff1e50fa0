import { verificationEndpoints } from '../../contract/verification';
import { bindEndpoint } from './httpClient';

export const verifyQr = bindEndpoint(verificationEndpoints.verifyQr);
export const verifyPin = bindEndpoint(verificationEndpoints.verifyPin);
export const assignAttempt = bindEndpoint(verificationEndpoints.assignAttempt);
export const releasePickups = bindEndpoint(verificationEndpoints.releasePickups);
export const rejectVerification = bindEndpoint(verificationEndpoints.rejectVerification);
export const listOwnGates = bindEndpoint(verificationEndpoints.listOwnGates);
export const getGateStudent = bindEndpoint(verificationEndpoints.getGateStudent);
export const liftPinLock = bindEndpoint(verificationEndpoints.liftPinLock);
