import { z } from 'zod';
import type { Namespace } from '../device/namespace';
import { jsonOf, type Connection } from '../http/connection';
import { Listeners } from '../listeners';

const flagsSchema = z.object({ ai_extraction_enabled: z.boolean() });
export type FlagValues = z.infer<typeof flagsSchema>;

const DEFAULTS: FlagValues = { ai_extraction_enabled: true };
const KEY = 'flags';

/** The server's flags as last heard, or their defaults. */
export class Flags {
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.add;

  private constructor(
    private readonly connection: Connection,
    private readonly namespace: Namespace,
    public values: FlagValues,
  ) {}

  static async open(connection: Connection, namespace: Namespace): Promise<Flags> {
    return new Flags(connection, namespace, { ...DEFAULTS, ...(await namespace.readJson<object>(KEY)) });
  }

  /** Never rejects: with no signal, the cached values stand. */
  async refresh(): Promise<void> {
    try {
      const read = jsonOf(flagsSchema);
      const values = await this.connection.send({ method: 'GET', path: '/flags', read });
      if (JSON.stringify(values) === JSON.stringify(this.values)) return;
      this.values = values;
      this.listeners.call();
      await this.namespace.writeJson(KEY, values);
    } catch {
      // The next refresh tries again.
    }
  }
}
