import { ApiRefusal } from '../http/errors';
import { Listeners } from '../listeners';
import type { AuthService, Session, User } from './auth-service';

/** Accounts held in memory, for tests and offline demos. It sends no mail. */
export function createMemoryAuth(newId: () => string): AuthService {
  const accounts = new Map<string, { user: User; password: string }>();
  const listeners = new Listeners<[Session | null, boolean]>();
  let session: Session | null = null;

  function change<Next extends Session | null>(next: Next): Next {
    session = next;
    listeners.call(next, false);
    return next;
  }
  const normalise = (email: string): string => email.trim().toLowerCase();

  return {
    get session() {
      return session;
    },
    async signUp({ email, password, displayName }) {
      const address = normalise(email);
      if (accounts.has(address)) {
        throw new ApiRefusal(409, 'email_taken', 'That e-mail address already has an account.');
      }
      const user = { id: newId(), email: address, displayName: displayName ?? address };
      accounts.set(address, { user, password });
      return change({ user });
    },
    async signIn({ email, password }) {
      const account = accounts.get(normalise(email));
      if (account?.password !== password) {
        throw new ApiRefusal(401, 'wrong_password', 'Wrong e-mail address or password.');
      }
      return change({ user: account.user });
    },
    signOut: async () => void change(null),
    requestPasswordReset: async () => ({ mailed: false }),
    async resetPassword() {
      throw new ApiRefusal(400, 'invalid', 'That reset link is not valid.');
    },
    onSessionChange: listeners.add,
  };
}
