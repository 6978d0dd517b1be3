import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  areaSchema,
  authProviderSchema,
  deviceSessionSchema,
  geocodeRequestSchema,
  signInChallengeSchema,
  signInCodeRequestSchema,
  signInResultSchema,
  updateUserRequestSchema,
  userSchema,
  verifyCodeRequestSchema,
  type AuthProvider,
  type User,
} from '@steadykin/domain/account';
import { geocodeQuery } from '@steadykin/geocoder';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { listSessions, revokeSession } from './sessions';
import { createChallenge, verifyChallenge } from './sign-in';
import { updateUser, type UserProfile } from './users';

export type PremiumAccessCheck = (context: ServerContext, userId: string) => Promise<boolean>;

export function createAccountRoutes(
  context: ServerContext,
  hasPremiumAccess: PremiumAccessCheck
): Route[] {
  async function toUser(profile: UserProfile): Promise<User> {
    return { ...profile, isPremium: await hasPremiumAccess(context, profile.id) };
  }

  return [
    defineRoute({
      method: 'get',
      path: '/auth/providers',
      summary: 'List the available sign-in providers',
      access: 'public',
      response: createPageSchema(authProviderSchema),
      handle: async () =>
        createSinglePage<AuthProvider>(context.services.smsSender ? ['email', 'sms'] : ['email']),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/code',
      summary: 'Send a sign-in code',
      access: 'public',
      body: signInCodeRequestSchema,
      response: signInChallengeSchema,
      // High enough for the many phones that share one carrier address.
      rateLimit: { name: 'codes per client', maxCount: 600, windowSec: 3600 },
      handle: async ({ body, getClientAddress }) => ({
        challengeId: await createChallenge(context, body, getClientAddress()),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a sign-in code for a token',
      access: 'public',
      body: verifyCodeRequestSchema,
      response: signInResultSchema,
      handle: async ({ body }) => {
        const { token, user } = await verifyChallenge(context, body);
        return { token, user: await toUser(user) };
      },
    }),
    defineRoute({
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Revoke the current token and close its sockets',
      access: 'member',
      handle: ({ user }) => revokeSession(context, user.id, user.sessionId),
    }),
    defineRoute({
      method: 'get',
      path: '/me',
      summary: 'Get the profile',
      access: 'member',
      response: userSchema,
      handle: ({ user }) => toUser(user),
    }),
    defineRoute({
      method: 'patch',
      path: '/me',
      summary: 'Update the profile',
      access: 'member',
      body: updateUserRequestSchema,
      response: userSchema,
      handle: async ({ user, body }) => toUser(await updateUser(context.db, user.id, body)),
    }),
    defineRoute({
      method: 'get',
      path: '/me/sessions',
      summary: 'List signed-in devices',
      access: 'member',
      response: createPageSchema(deviceSessionSchema),
      handle: async ({ user }) => createSinglePage(await listSessions(context, user)),
    }),
    defineRoute({
      method: 'delete',
      path: '/me/sessions/{id}',
      summary: 'Sign out one device',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => revokeSession(context, user.id, params.id),
    }),
    defineRoute({
      method: 'get',
      path: '/geocode',
      summary: 'Resolve a postcode or city, best match first',
      access: 'member',
      query: geocodeRequestSchema,
      response: createPageSchema(areaSchema),
      handle: async ({ user, query }) =>
        createSinglePage(await geocodeQuery(query.q, query.country ?? user.country ?? undefined)),
    }),
  ];
}
