/** The phone's way to the run's real server. Answers come only when a test lets them, so that no test races one. */
import { runInThisContext } from 'node:vm';

export const SERVER = 'https://grain.example.com';

/** Node's own: jest-expo's needs a phone. No connection is kept, since compiling a route can outlast the server's patience. */
export const nodeFetch: typeof fetch = (url, init) =>
  runInThisContext('fetch')(url, { ...init, headers: { ...init?.headers, connection: 'close' } });

export class Network {
  hasSignal = true;
  /** The names of the events that the app has sent. */
  readonly events: string[] = [];
  private readonly held: (() => Promise<void>)[] = [];

  constructor(private readonly flags?: object) {}

  /** With no delay, for what a test does before any screen is drawn. */
  readonly fetchNow = async (url: string, { signal: _, ...init }: RequestInit): Promise<Response> => {
    if (!this.hasSignal || !url.startsWith(`${SERVER}/`)) throw new TypeError('Network request failed');
    const path = url.slice(SERVER.length);
    if (path === '/events')
      this.events.push(...JSON.parse(init.body as string).events.map(({ name }: { name: string }) => name));
    const response = await nodeFetch(process.env.TEST_SERVER_URL + path, init);
    // Read now, so that nothing more has to come through the socket.
    const bytes = await response.arrayBuffer();
    const json = async () => (path === '/flags' && this.flags) || JSON.parse(Buffer.from(bytes).toString());
    return {
      status: response.status,
      headers: response.headers,
      json,
      arrayBuffer: async () => bytes,
    } as Response;
  };

  /** A pull that waits for news gets none, until the app hangs up. */
  readonly fetch = (url: string, init: RequestInit): Promise<Response> =>
    new Promise((resolve, reject) => {
      init.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      if (!/[?&]wait=[1-9]/.test(url)) this.held.push(() => this.fetchNow(url, init).then(resolve, reject));
    });

  /** Answers whether any request was waiting. */
  async answerAll(): Promise<boolean> {
    const requests = this.held.splice(0);
    for (const send of requests) await send();
    return requests.length > 0;
  }
}
