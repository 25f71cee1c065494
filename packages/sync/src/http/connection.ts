import { z } from 'zod';
import type { Device } from '../device/device';
import { ApiRefusal, Unreachable } from './errors';

const DEFAULT_TIME_LIMIT_MS = 20_000;
/** For photos, pages of records and exports, over a weak signal. */
export const LONG_TIME_LIMIT_MS = 180_000;

export interface Call<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  json?: unknown;
  body?: Uint8Array;
  headers?: Record<string, string>;
  timeLimitMs?: number;
  signal?: AbortSignal;
  /** Reads a successful answer, and throws if it is not what the API sends. */
  read(response: Response): Promise<Result>;
}

/** Sends a call as the person who is signed in. */
export type Send = <Result>(call: Call<Result>) => Promise<Result>;

const errorSchema = z.object({ error: z.looseObject({ code: z.string(), message: z.string() }) });

export function jsonOf<Result>(schema: z.ZodType<Result>): Call<Result>['read'] {
  return async (response) => schema.parse(await response.json());
}

/** On Android, expo/fetch ends a download that was cut as if it were whole. */
export async function bytesOf(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (
    bytes.length < Number(response.headers.get('content-length')) &&
    !response.headers.has('content-encoding')
  )
    throw new Error('The download was cut short');
  return bytes;
}

/** For a call whose answer holds nothing. A captive portal answers 200 too, but with a page. */
export async function nothing(response: Response): Promise<void> {
  if (response.status !== 204) await response.json();
}

function urlOf(serverUrl: string, { path, query = {} }: Call<unknown>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return serverUrl + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

/** Requests to one server. Every failure is either an `ApiRefusal` or `Unreachable`. */
export class Connection {
  constructor(
    private readonly device: Pick<Device, 'fetch'>,
    readonly serverUrl: string,
  ) {}

  async send<Result>(call: Call<Result>, token?: string): Promise<Result> {
    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, call.timeLimitMs ?? DEFAULT_TIME_LIMIT_MS);
    call.signal?.addEventListener('abort', abort);
    if (call.signal?.aborted) abort();
    try {
      const response = await this.device.fetch(urlOf(this.serverUrl, call), {
        method: call.method,
        headers: {
          ...(token !== undefined && { authorization: `Bearer ${token}` }),
          ...(call.json !== undefined && { 'content-type': 'application/json' }),
          ...call.headers,
        },
        body: call.json === undefined ? (call.body as BodyInit) : JSON.stringify(call.json),
        signal: request.signal,
      });
      if (response.status < 400) return await call.read(response);
      const { error } = errorSchema.parse(await response.json());
      throw new ApiRefusal(response.status, error.code, error.message, error);
    } catch (cause) {
      throw cause instanceof ApiRefusal ? cause : new Unreachable(undefined, { cause });
    } finally {
      clearTimeout(timer);
      call.signal?.removeEventListener('abort', abort);
    }
  }
}
