import { z } from 'zod';
import { idSchema } from './fields';

const MAX_SIBLING_COUNT = 20;

/** A guardian acts for their own family, and the office for a family that phones in. */
export const FAMILY_ROLES = ['guardian', 'admin'] as const;

/** An admin must name the guardian on whose authority they act. A guardian omits `guardianId`. */
export const authoritySchema = z.object({ guardianId: idSchema.optional() });

export const wardIdsSchema = z
    .array(idSchema)
    .min(1, 'Choose at least one child.')
    .max(MAX_SIBLING_COUNT);
