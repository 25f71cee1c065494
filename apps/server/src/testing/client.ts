/* eslint-disable @typescript-eslint/no-explicit-any -- Tests read answers as a script would. */
export interface Answer {
  status: number;
  headers: Headers;
  bytes: Buffer;
  text: string;
  /** The parsed body, when it is JSON. */
  body: any;
}

/** Calls the API as a script does. Bytes are sent as they are, anything else as JSON. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly userId = '',
    readonly email = '',
  ) {}

  /** The same person, with paths taken from under a farm or another prefix. */
  under(prefix: string): Client {
    return new Client(this.url + prefix, this.token, this.userId, this.email);
  }

  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as BodyInit | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const json =
      text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    return { status: response.status, headers: response.headers, bytes, text, body: json };
  }

  /** The body of an answer that must succeed. */
  async ok(method: string, path: string, body?: unknown, headers?: Record<string, string>): Promise<any> {
    const answer = await this.send(method, path, body, headers);
    if (answer.status >= 300) throw new Error(`${method} ${path} answered ${answer.status}: ${answer.text}`);
    return answer.body;
  }

  get = (path: string) => this.ok('GET', path);
  post = (path: string, body: unknown = {}) => this.ok('POST', path, body);
  patch = (path: string, body: unknown) => this.ok('PATCH', path, body);
  delete = (path: string) => this.ok('DELETE', path);

  /** Every page of a list. */
  async list(path: string): Promise<any[]> {
    const items = [];
    for (let page = await this.get(path); ;) {
      items.push(...page.items);
      if (!page.next) return items;
      page = await this.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${page.next}`);
    }
  }
}

export const PASSWORD = 'a long enough password';

export async function signUp(url: string, email = `${crypto.randomUUID()}@example.com`): Promise<Client> {
  const { token, user } = await new Client(url).post('/auth/sign-up', { email, password: PASSWORD });
  return new Client(url, token, user.id, email);
}

export interface TestFarm {
  farmId: string;
  /** Their paths start under the farm: `owner.get('/bins')`. */
  owner: Client;
  hire(place?: { role?: string; canFinance?: boolean }): Promise<Client>;
}

export async function createFarm(url: string, name = 'North Field'): Promise<TestFarm> {
  const founder = await signUp(url);
  const { id: farmId } = await founder.post('/farms', { name });
  const owner = founder.under(`/farms/${farmId}`);
  return {
    farmId,
    owner,
    async hire(place) {
      const person = await signUp(url);
      await person.post('/farms/join', { code: (await owner.post('/invites')).code });
      if (place) await owner.patch(`/members/${person.userId}`, place);
      return person.under(`/farms/${farmId}`);
    },
  };
}
