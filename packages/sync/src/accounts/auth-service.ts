import type { Unsubscribe } from '../listeners';

export interface User {
  id: string;
  email: string;
  displayName: string;
}

/** The token stays inside the service. */
export interface Session {
  user: User;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface NewAccount extends Credentials {
  displayName?: string;
  /** Needed where the server takes only invited people. */
  inviteCode?: string;
}

/** Calls reject with an `ApiRefusal` or `Unreachable`, whose message is fit to show. */
export interface AuthService {
  readonly session: Session | null;
  signUp(account: NewAccount): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  /** Works with no signal, and keeps unsent work for that person's return. */
  signOut(): Promise<void>;
  /** `mailed` is false where the server cannot send mail: whoever runs it resets passwords. */
  requestPasswordReset(email: string): Promise<{ mailed: boolean }>;
  resetPassword(reset: { token: string; password: string }): Promise<void>;
  /** `expired` says that the server ended the session, not the person. */
  onSessionChange(listener: (session: Session | null, expired: boolean) => void): Unsubscribe;
}
