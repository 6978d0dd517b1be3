import { z } from 'zod';
import { languageTagSchema } from '../languages';
import { timeZoneSchema } from '../local-date';
import {
  countrySchema,
  createSingleLineSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const SESSION_IDLE_LIFETIME_DAYS = 90;

export const ROLES = ['caregiver', 'specialist', 'rbt_applicant', 'other'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const INTERESTS = [
  'behavior',
  'communication',
  'sensory',
  'sleep',
  'eating',
  'school',
  'social',
  'daily_living',
  'diagnosis',
  'rbt',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const authProviderSchema = z.enum(['email', 'sms']);
export type AuthProvider = z.infer<typeof authProviderSchema>;

export const displayNameSchema = createSingleLineSchema(2, 40);

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  role: roleSchema,
  displayName: z.string(),
  language: z.string(),
  timeZone: z.string(),
  country: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  areaName: z.string().nullable(),
  interests: z.array(z.string()),
  acceptedTerms: z.boolean(),
  isPremium: z.boolean(),
  isStaff: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserRequestSchema = z
  .strictObject({
    role: roleSchema,
    displayName: displayNameSchema,
    language: languageTagSchema,
    timeZone: timeZoneSchema,
    country: countrySchema.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    areaName: createSingleLineSchema(1, 200).nullable(),
    interests: z.array(createSingleLineSchema(1, 40)).max(20),
    acceptedTerms: z.literal(true),
  })
  .partial()
  .refine(update => typeof update.lat === typeof update.lng, {
    path: ['lng'],
    message: 'lat and lng must be set or cleared together',
  });
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(address => z.regexes.email.test(address), {
    message: 'must be an e-mail address',
    params: { code: 'invalid_email' },
  });

const phoneAddressSchema = z
  .string()
  .max(40)
  .overwrite(address => address.replace(/[\s().-]/g, ''))
  .refine(address => z.regexes.e164.test(address), {
    message: 'must be a phone number in international format',
    params: { code: 'invalid_phone' },
  });

export const signInCodeRequestSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('email'),
    address: emailAddressSchema,
    language: languageTagSchema.optional(),
  }),
  z.object({
    provider: z.literal('sms'),
    address: phoneAddressSchema,
    language: languageTagSchema.optional(),
  }),
]);
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;

export const signInChallengeSchema = z.object({ challengeId: idSchema });

export const verifyCodeRequestSchema = z.object({
  challengeId: idSchema,
  code: z
    .string()
    .max(20)
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'must be six digits'),
  deviceName: createSingleLineSchema(1, 80).optional(),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  lastUsedAt: instantSchema,
  createdAt: instantSchema,
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const geocodeRequestSchema = z.object({
  q: createSingleLineSchema(1, 120),
  country: countrySchema.optional(),
});
export type GeocodeRequest = z.infer<typeof geocodeRequestSchema>;

export const areaSchema = z.object({
  name: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Area = z.infer<typeof areaSchema>;
