import { randomUUID } from 'node:crypto';
import { createSession } from '@steadykin/server/src/features/account/sessions';
import { users } from '@steadykin/server/src/features/account/tables';
import { userProfileColumns } from '@steadykin/server/src/features/account/users';
import { hasPremiumAccess } from '@steadykin/server/src/features/subscriptions/premium-access';
import type { ServerContext } from '@steadykin/server/src/platform/context';
import { getSingleRow } from '@steadykin/server/src/platform/database/connection';
import { Hono } from 'hono';
import type { DevModule } from './dev-module';

export type NewUser = typeof users.$inferInsert;

const DEMO_PROFILE = {
  country: 'US',
  lat: 35.78,
  lng: -78.64,
  areaName: 'Raleigh, NC',
  termsAcceptedAt: '2027-01-01T00:00:00.000Z',
};

export const DEMO_USERS = {
  caregiver: {
    ...DEMO_PROFILE,
    id: '00000000-0000-4000-8000-000000000001',
    authId: 'sam@example.com',
    displayName: 'Sam',
    role: 'caregiver',
    interests: ['behavior', 'sleep'],
  },
  applicant: {
    ...DEMO_PROFILE,
    id: '00000000-0000-4000-8000-000000000002',
    authId: 'alex@example.com',
    displayName: 'Alex',
    role: 'rbt_applicant',
    interests: ['rbt'],
  },
  staff: {
    ...DEMO_PROFILE,
    id: '00000000-0000-4000-8000-000000000003',
    authId: 'robin@example.com',
    displayName: 'Robin',
    role: 'specialist',
    isStaff: true,
  },
} satisfies Record<string, NewUser>;

export type DemoPersona = keyof typeof DEMO_USERS;

/** Creates or updates the user, by default an onboarded caregiver with no data, and signs it in. */
export async function createSignedInUser(context: ServerContext, overrides: Partial<NewUser> = {}) {
  const values: NewUser = {
    authId: `${randomUUID()}@example.com`,
    displayName: 'Jamie',
    role: 'caregiver',
    country: 'US',
    termsAcceptedAt: DEMO_PROFILE.termsAcceptedAt,
    ...overrides,
  };
  const rows = await context.db
    .insert(users)
    .values(values)
    .onConflictDoUpdate({ target: users.authId, set: values })
    .returning(userProfileColumns);
  const user = getSingleRow(rows);
  return {
    token: await createSession(context, user.id),
    user: { ...user, isPremium: await hasPremiumAccess(context, user.id) },
  };
}

/** `POST /dev/sessions` signs in as a demo persona, or as a new user with the given fields. */
export async function startDemoUsersModule(): Promise<DevModule> {
  return {
    createFeature: context => ({
      async seedContent(transaction) {
        await transaction.insert(users).values(Object.values(DEMO_USERS)).onConflictDoNothing();
      },
      pages: new Hono().post('/dev/sessions', async http => {
        const { persona, ...fields } = await http.req.json<
          Partial<NewUser> & { persona?: DemoPersona }
        >();
        return http.json(
          await createSignedInUser(context, { ...(persona && DEMO_USERS[persona]), ...fields })
        );
      }),
    }),
  };
}
