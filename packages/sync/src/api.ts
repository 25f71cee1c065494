import { z } from 'zod';
import { bytesOf, jsonOf, LONG_TIME_LIMIT_MS, nothing, type Call, type Send } from './http/connection';
import { backupStatusSchema, type BackupStatus } from './monitoring/backup-status';

const farmSchema = z.looseObject({ id: z.string(), name: z.string() });
export type Farm = z.infer<typeof farmSchema>;

const inviteSchema = z.looseObject({
  code: z.string(),
  expiresAt: z.string(),
  usedBy: z.string().nullish(),
});
export type Invite = z.infer<typeof inviteSchema>;

export interface Page<Item> {
  items: Item[];
  next?: string | null;
}

function pageOf<Item>(item: z.ZodType<Item>): Call<Page<Item>>['read'] {
  return jsonOf(z.object({ items: z.array(item), next: z.string().nullish() }));
}

export function farmPath(farmId: string, rest: string = ''): string {
  return `/farms/${encodeURIComponent(farmId)}${rest && `/${rest}`}`;
}

/** What needs a signal. Calls reject with an `ApiRefusal` or `Unreachable`, whose message is fit to show. */
export class Api {
  /** For any route that has no method here. */
  readonly send: Send;

  constructor(send: Send) {
    this.send = send;
  }

  async farms(): Promise<Farm[]> {
    return (await this.send({ method: 'GET', path: '/farms', read: pageOf(farmSchema) })).items;
  }

  createFarm(farm: { id?: string; name: string }): Promise<Farm> {
    return this.send({ method: 'POST', path: '/farms', json: farm, read: jsonOf(farmSchema) });
  }

  joinFarm(code: string): Promise<Farm> {
    const read = jsonOf(farmSchema);
    return this.send({ method: 'POST', path: '/farms/join', json: { code }, read });
  }

  renameFarm(farmId: string, name: string): Promise<Farm> {
    const read = jsonOf(farmSchema);
    return this.send({ method: 'PATCH', path: farmPath(farmId), json: { name }, read });
  }

  async invites(farmId: string): Promise<Invite[]> {
    const path = farmPath(farmId, 'invites');
    return (await this.send({ method: 'GET', path, read: pageOf(inviteSchema) })).items;
  }

  createInvite(farmId: string): Promise<Invite> {
    const path = farmPath(farmId, 'invites');
    return this.send({ method: 'POST', path, json: {}, read: jsonOf(inviteSchema) });
  }

  revokeInvite(farmId: string, code: string): Promise<void> {
    const path = farmPath(farmId, `invites/${encodeURIComponent(code)}`);
    return this.send({ method: 'DELETE', path, read: nothing });
  }

  /** The token of a link with which an employee chooses a new password. */
  async createResetLink(farmId: string, memberId: string): Promise<string> {
    const path = farmPath(farmId, `members/${encodeURIComponent(memberId)}/reset-link`);
    const read = jsonOf(z.object({ token: z.string() }));
    return (await this.send({ method: 'POST', path, json: {}, read })).token;
  }

  backupStatus(farmId: string): Promise<BackupStatus> {
    return this.send({ method: 'GET', path: farmPath(farmId, 'backup'), read: jsonOf(backupStatusSchema) });
  }

  /** A page of a list under the farm, such as `history`, checked against the caller's schema. */
  list<Item>(
    farmId: string,
    route: string,
    item: z.ZodType<Item>,
    query?: Call<unknown>['query'],
  ): Promise<Page<Item>> {
    return this.send({ method: 'GET', path: farmPath(farmId, route), query, read: pageOf(item) });
  }

  /** Sends a file to a route under the farm, such as `papers`, and answers its JSON. */
  upload(farmId: string, route: string, body: Uint8Array): Promise<unknown> {
    return this.send({
      method: 'POST',
      path: farmPath(farmId, route),
      body,
      headers: { 'content-type': 'application/octet-stream' },
      timeLimitMs: LONG_TIME_LIMIT_MS,
      read: jsonOf(z.looseObject({})),
    });
  }

  /** A file under the farm, such as `exports/tickets.csv`. */
  download(farmId: string, route: string, query?: Call<unknown>['query']): Promise<Uint8Array> {
    return this.send({
      method: 'GET',
      path: farmPath(farmId, route),
      query,
      timeLimitMs: 10 * LONG_TIME_LIMIT_MS,
      async read(response) {
        if (response.headers.get('content-type')?.includes('html')) throw new Error('Not a file');
        return bytesOf(response);
      },
    });
  }
}
