import { type Client, createClient } from '@grain/sync';

import { device } from '@/platform/device';
import { onUncaught, onWake } from '@/platform/lifecycle';
import { askToKeepStorage } from '@/platform/storage';
import { afterTyping, NOTICE_MS, observable, toast } from '@/ui';

import { Account } from './account';
import { chosenServer, readPreference, watchPreference, writePreference } from './preferences';

export interface Connected {
  client: Client;
  /** Null when signed out. */
  account: Account | null;
  /** Whose session the server ended, if it did. */
  expiredEmail?: string;
}

/** The app's tie to one server, and to whoever is signed in there. */
export class ServerLink {
  /** Null while starting, and an Error if the device's storage cannot be opened. */
  readonly state = observable<Connected | Error | null>(null);
  private stopListening?: () => void;

  /** Answers the function that stops it. */
  start(): () => void {
    const stops = [
      onWake(() => this.wake()),
      onUncaught((error) => void this.connected?.client.telemetry.reportCrash(error)),
      watchPreference('user', () => void this.followOtherTab()),
    ];
    this.connect().catch((error: Error) => this.state.set(error));
    return () => {
      stops.forEach((stop) => stop());
      this.disconnect();
    };
  }

  /** Each server's session and unsent work stay on the device, under its address. */
  async switchServer(url: string): Promise<Client> {
    if (this.connected?.client.serverUrl === url) return this.connected.client;
    await writePreference('server', url);
    return this.connect();
  }

  private get connected(): Connected | null {
    const state = this.state.get();
    return state instanceof Error ? null : state;
  }

  private async connect(): Promise<Client> {
    const client = await createClient(device, await chosenServer());
    const emailKey = `email/${client.serverUrl}` as const;
    const lastEmail = await readPreference(emailKey);
    const email = client.auth.session?.user.email;
    if (email && email !== lastEmail) void writePreference(emailKey, email);
    this.disconnect();
    this.stopListening = client.auth.onSessionChange((session, expired) => {
      const expiredEmail = expired ? this.connected?.account?.user.email : undefined;
      if (!expired) void writePreference(emailKey, session?.user.email ?? null);
      if (!expired) this.changeSession(client);
      // Saving needs no session, so an open form is finished first, and its work waits with the rest.
      else if (afterTyping(() => this.changeSession(client, expiredEmail)))
        toast.warning('Your session has ended. Save this, and then sign in again.', { duration: NOTICE_MS });
      if (session) void askToKeepStorage();
    });
    this.takeSession(client, email ? undefined : (lastEmail ?? undefined));
    return client;
  }

  private changeSession(client: Client, expiredEmail?: string): void {
    if (this.connected?.client !== client) return;
    this.connected.account?.close();
    this.takeSession(client, expiredEmail);
    void writePreference('user', client.auth.session?.user.id ?? null);
  }

  private takeSession(client: Client, expiredEmail?: string): void {
    const { session } = client.auth;
    const account = session && new Account(client, session.user);
    this.state.set({ client, account, expiredEmail });
    void account?.start();
    this.catchUp();
  }

  private disconnect(): void {
    this.stopListening?.();
    this.connected?.account?.close();
  }

  /** Signing in or out in one tab does so in all. */
  private async followOtherTab(): Promise<void> {
    if ((await readPreference('user')) !== (this.connected?.account?.user.id ?? null)) await this.connect();
  }

  private catchUp(): void {
    const { client, account } = this.connected ?? {};
    if (!client || !account) return;
    void client.flags.refresh();
    void client.telemetry.flush();
  }

  private wake(): void {
    this.catchUp();
    this.connected?.account?.wake();
  }
}
