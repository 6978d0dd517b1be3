import type { User } from '@steadykin/domain/account';

/** The signed-in user behind a request or socket event. */
export interface Caller extends Omit<User, 'isPremium'> {
  sessionId: string;
}

/** Resolves to undefined for an unknown or expired token. */
export type Authenticator = (token: string) => Promise<Caller | undefined>;
