import type { Device } from '../device/device';
import { createMemoryFiles, createMemorySecrets, createMemoryStorage } from '../device/memory-device';

export const SERVER = 'https://grain.example.com';
export const USER = { id: 'user-1', email: 'pat@example.com', displayName: 'Pat' };

export const refusal = (status: number, code: string, message = 'No.') =>
  Response.json({ error: { code, message } }, { status });

/** A device whose requests a test answers one by one, for answers that the real server never gives. */
export function testDevice() {
  const [values, files] = [new Map<string, string>(), new Map<string, Uint8Array>()];
  const answers: Response[] = [];
  const requests: { path: string; body: unknown }[] = [];
  let [ids, now] = [0, Date.parse('2026-10-12T15:00:00Z')];
  const device: Device = {
    storage: createMemoryStorage(values),
    files: createMemoryFiles(files),
    secrets: createMemorySecrets(),
    clock: { now: () => ++now, today: () => '2026-10-12' },
    newId: () => `id-${++ids}`,
    async fetch(url, { body }) {
      requests.push({
        path: url.slice(SERVER.length),
        body: typeof body === 'string' ? JSON.parse(body) : body,
      });
      return answers.shift() ?? Promise.reject(new TypeError('Network request failed'));
    },
  };
  return { device, values, files, requests, answer: (...next: Response[]) => void answers.push(...next) };
}

export const grant = () => Response.json({ token: 'token-1', user: USER });
