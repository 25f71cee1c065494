import { afterAll } from 'vitest';
import type { Services } from '../services';
import { startTestServer, type TestServer } from './test-server';

/** A server for a whole test file, closed after it: `const server = await sharedServer()`. */
export async function sharedServer(
  env?: Record<string, string>,
  given?: Partial<Services>,
): Promise<TestServer> {
  const server = await startTestServer(env, given);
  afterAll(() => server.close());
  return server;
}
