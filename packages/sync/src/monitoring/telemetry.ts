import type { Device } from '../device/device';
import type { Namespace } from '../device/namespace';
import { nothing, type Send } from '../http/connection';
import { isRefusal } from '../http/errors';
import { TaskQueue } from '../scheduling';

export const EVENT_NAMES = [
  'ticket_scanned',
  'extraction_failed',
  'ticket_saved',
  'payment_recorded',
] as const;
export type EventName = (typeof EVENT_NAMES)[number];

type Report = { name: EventName } | { name: 'crash'; kind: string; frames: string[] };

const MOST_KEPT = 500;
const MOST_SENT = 100;
const MOST_FRAMES = 20;

/** Only file names and positions: an error's message may quote a ticket or a price. */
function framesOf({ stack = '', message }: Error): string[] {
  return (stack.replace(message, '').match(/[\w.-]{1,80}:\d+:\d+/g) ?? []).slice(0, MOST_FRAMES);
}

/** Events and crashes, queued for the app's own server. An event is a name and a time, so it cannot carry a record. */
export class Telemetry {
  private readonly sends = new TaskQueue();

  constructor(
    private readonly device: Pick<Device, 'clock' | 'newId'>,
    private readonly namespace: Namespace,
    private readonly send: Send,
  ) {}

  /** Never rejects. */
  track(name: EventName): Promise<void> {
    return this.queue({ name });
  }

  /** Never rejects. */
  reportCrash(thrown: unknown): Promise<void> {
    const error = thrown instanceof Error ? thrown : undefined;
    const kind = error && /^\w{1,60}$/.test(error.name) ? error.name : 'Unknown';
    return this.queue({ name: 'crash', kind, frames: error ? framesOf(error) : [] });
  }

  /** Never rejects: what could not be sent waits for the next flush. */
  flush(): Promise<void> {
    return this.sends.run(() => this.sendQueued()).catch(() => undefined);
  }

  private async queue(report: Report): Promise<void> {
    const at = new Date(this.device.clock.now()).toISOString();
    await this.namespace.writeJson(`${at}/${this.device.newId()}`, { ...report, at }).catch(() => undefined);
    void this.flush();
  }

  private async sendQueued(): Promise<void> {
    const keys = await this.namespace.keys();
    await this.namespace.remove(keys.splice(0, Math.max(0, keys.length - MOST_KEPT)));
    while (keys.length > 0) {
      const batch = keys.splice(0, MOST_SENT);
      const events = await this.namespace.readAllJson<Report>(batch);
      try {
        await this.send({ method: 'POST', path: '/events', json: { events }, read: nothing });
      } catch (error) {
        // A batch that the server will never take must not hold up the rest.
        if (!isRefusal(error, 400, 413)) throw error;
      }
      await this.namespace.remove(batch);
    }
  }
}
