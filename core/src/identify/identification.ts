import { z } from 'zod';
import { idSchema, instantSchema } from '../fields.ts';
import { languageSchema } from '../language.ts';

/** The longest edge of the image that the model receives. */
export const IDENTIFY_EDGE_PX = 1280;
/** The retention of an identification that is not saved to the journal. */
export const HISTORY_DAYS = 30;

export const SUBJECT_TYPES = ['plant', 'animal', 'rock', 'other', 'unknown'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];
export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;

export const identificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Requires the owner's bearer token. */
  mediaUrl: z.string(),
  name: z.string(),
  scientificName: z.string().nullable(),
  type: z.enum(SUBJECT_TYPES),
  confidence: z.enum(CONFIDENCE_LEVELS),
  explanation: z.string(),
  language: languageSchema,
  isSaved: z.boolean(),
  createdAt: instantSchema,
});
export type Identification = z.infer<typeof identificationSchema>;

export const identificationsPageSchema = z.object({
  identifications: z.array(identificationSchema),
  next: z.string().nullable(),
});
export type IdentificationsPage = z.infer<typeof identificationsPageSchema>;
