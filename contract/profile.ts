import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idSchema, nameSchema, phoneSchema, timestampSchema } from './fields';
import { photoChangeSchema } from './photos';
import { ALL_ROLES } from './roles';

export const contactDetailsSchema = z.object({ name: nameSchema, phone: phoneSchema });
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export const privacySchema = z.object({
    /** Guardians who can message this user may also see their number. */
    sharesPhone: z.boolean(),
    /** Listed guardians of the same class can find this guardian. */
    isListed: z.boolean(),
});
export type Privacy = z.infer<typeof privacySchema>;

const deviceSchema = z.object({
    sessionId: idSchema,
    name: z.string(),
    signedInAt: timestampSchema,
});
export type SignedInDevice = z.infer<typeof deviceSchema>;

export const profileEndpoints = {
    /** The name and phone apply to all of the account's users, and the photo to the acting one. */
    updateProfile: defineEndpoint({
        method: 'PUT',
        path: '/me/profile',
        access: ALL_ROLES,
        input: contactDetailsSchema.extend({ photoId: photoChangeSchema }),
        output: z.void(),
    }),
    getPrivacy: defineEndpoint({
        method: 'GET',
        path: '/me/privacy',
        access: ALL_ROLES,
        input: emptySchema,
        output: privacySchema,
    }),
    /** Applies to the acting user only: a teacher may share a number as a parent and not as staff. */
    updatePrivacy: defineEndpoint({
        method: 'PATCH',
        path: '/me/privacy',
        access: ALL_ROLES,
        input: privacySchema.partial(),
        output: z.void(),
    }),
    listDevices: defineEndpoint({
        method: 'GET',
        path: '/me/devices',
        access: 'account',
        input: emptySchema,
        output: z.array(deviceSchema),
    }),
    signOutDevice: defineEndpoint({
        method: 'DELETE',
        path: '/me/devices/:sessionId',
        access: 'account',
        input: z.object({ sessionId: idSchema }),
        output: z.void(),
    }),
    /** Records the requesting device's choice. The device itself enforces it. */
    setBiometrics: defineEndpoint({
        method: 'PUT',
        path: '/me/biometrics',
        access: 'account',
        input: z.object({ biometricEnabled: z.boolean() }),
        output: z.void(),
    }),
};
