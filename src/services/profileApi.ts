import { profileEndpoints } from '../../contract/profile';
import { bindEndpoint } from './httpClient';

export const updateProfile = bindEndpoint(profileEndpoints.updateProfile);
export const getPrivacy = bindEndpoint(profileEndpoints.getPrivacy);
export const updatePrivacy = bindEndpoint(profileEndpoints.updatePrivacy);
export const listDevices = bindEndpoint(profileEndpoints.listDevices);
export const signOutDevice = bindEndpoint(profileEndpoints.signOutDevice);
export const setBiometrics = bindEndpoint(profileEndpoints.setBiometrics);
