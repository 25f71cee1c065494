import { z } from 'zod';
import type { SecretStore } from '../device/device';
import { segmentOf } from '../device/namespace';
import { jsonOf, nothing, type Call, type Connection, type Send } from '../http/connection';
import { isRefusal, signedOut, Unreachable } from '../http/errors';
import { Listeners } from '../listeners';
import type { AuthService, Credentials, NewAccount, Session } from './auth-service';

const grantSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string(), displayName: z.string() }),
});
type Grant = z.infer<typeof grantSchema>;

function secretKeyOf(connection: Connection): string {
  return `session.${segmentOf(connection.serverUrl)}`;
}

/** Accounts on the server's `/auth` routes, with the session kept in the device's secure storage. */
export class ServerAuth implements AuthService {
  session: Session | null;
  private readonly listeners = new Listeners<[Session | null, boolean]>();
  readonly onSessionChange = this.listeners.add;

  private constructor(
    private readonly connection: Connection,
    private readonly secrets: SecretStore,
    private grant: Grant | null,
  ) {
    this.session = grant && { user: grant.user };
  }

  /** Takes up the stored session, without the network. */
  static async open(connection: Connection, secrets: SecretStore): Promise<ServerAuth> {
    const stored = await secrets.read(secretKeyOf(connection));
    return new ServerAuth(connection, secrets, stored ? (JSON.parse(stored) as Grant) : null);
  }

  signUp(account: NewAccount): Promise<Session> {
    return this.enter('sign-up', account);
  }

  signIn(credentials: Credentials): Promise<Session> {
    return this.enter('sign-in', credentials);
  }

  async signOut(): Promise<void> {
    const token = this.grant?.token;
    await this.setGrant(null);
    // With no signal the token is only forgotten, and runs out at the server.
    this.connection
      .send({ method: 'POST', path: '/auth/sign-out', json: {}, read: nothing }, token)
      .catch(() => undefined);
  }

  requestPasswordReset(email: string): Promise<{ mailed: boolean }> {
    return this.post('request-reset', { email }, jsonOf(z.object({ mailed: z.boolean() })));
  }

  async resetPassword(reset: { token: string; password: string }): Promise<void> {
    await this.post('reset', reset, nothing);
    // If the account is this device's, its session has just ended, and a waiting pull would not say so for a while.
    if (this.grant) await this.refresh(this.grant).catch(() => undefined);
  }

  /**
   * Sends as the person who is signed in, or only as `userId` when that is given,
   * so that one person's queue can never go out under the next person's name.
   */
  sender(userId?: string): Send {
    return async (call) => {
      const grant = this.grant;
      if (!grant || (userId !== undefined && grant.user.id !== userId)) throw signedOut();
      try {
        return await this.connection.send(call, grant.token);
      } catch (error) {
        if (!isRefusal(error, 401, 403)) throw error;
        return this.connection.send(call, await this.refresh(grant));
      }
    };
  }

  /** The one place where the server can end a session. */
  private async refresh(grant: Grant): Promise<string> {
    try {
      const fresh = await this.connection.send(
        { method: 'POST', path: '/auth/refresh', json: {}, read: jsonOf(grantSchema) },
        grant.token,
      );
      if (this.grant === grant && fresh.token !== grant.token) await this.setGrant(fresh);
      return fresh.token;
    } catch (error) {
      if (isRefusal(error, 401) && this.grant === grant) await this.expire(grant);
      throw error;
    }
  }

  /** Another tab may have signed in again since, and its stored session must outlive this one. */
  private async expire(grant: Grant): Promise<void> {
    const stored = await this.secrets.read(secretKeyOf(this.connection));
    if (stored?.includes(grant.token)) await this.secrets.remove(secretKeyOf(this.connection));
    if (this.grant === grant) this.announce(null, true);
  }

  private async enter(route: string, json: Credentials): Promise<Session> {
    const grant = await this.post(route, json, jsonOf(grantSchema));
    await this.setGrant(grant);
    return { user: grant.user };
  }

  private async post<Result>(route: string, json: unknown, read: Call<Result>['read']): Promise<Result> {
    try {
      return await this.connection.send({ method: 'POST', path: `/auth/${route}`, json, read });
    } catch (cause) {
      if (cause instanceof Unreachable) {
        throw new Unreachable("Can't reach sign-in, try again", { cause });
      }
      throw cause;
    }
  }

  private async setGrant(grant: Grant | null): Promise<void> {
    const key = secretKeyOf(this.connection);
    await (grant ? this.secrets.write(key, JSON.stringify(grant)) : this.secrets.remove(key));
    this.announce(grant, false);
  }

  private announce(grant: Grant | null, expired: boolean): void {
    this.grant = grant;
    if (grant?.user.id === this.session?.user.id) return;
    this.session = grant && { user: grant.user };
    this.listeners.call(this.session, expired);
  }
}
