/** `interrupted` means that the person got no chance to try, so it does not count against them. */
export type BiometricResult = 'passed' | 'failed' | 'locked_out' | 'interrupted';

export type BiometricService = {
    /** Whether the device has a sensor with a face or finger enrolled. */
    isAvailable: () => Promise<boolean>;
    authenticate: (promptMessage: string) => Promise<BiometricResult>;
};
