import type { Farm, OpenFarm, SyncStatus } from '@grain/sync';

/** What a device holds for a farm that its server does not have. */
export interface UnsentWork {
  farm: Farm;
  access: SyncStatus['access'];
  waiting: number;
  refused: number;
  photos: number;
}

export function unsentWorkOf(
  farm: Farm,
  { records, photos }: Pick<OpenFarm, 'records' | 'photos'>,
): UnsentWork {
  const { access, waiting } = records.status;
  return { farm, access, waiting, refused: records.refused.length, photos: photos.status.waiting };
}

/** The farms that are off the screen. Each stays open, and keeps trying, for as long as it has something to send. */
export class BackgroundFarms {
  private readonly open = new Map<string, { farm: OpenFarm; stopWatching: () => void }>();
  private readonly unsent = new Map<string, UnsentWork>();

  constructor(private readonly onChange: (unsent: UnsentWork[]) => void) {}

  has(farmId: string): boolean {
    return this.open.has(farmId);
  }

  /** It syncs once even with nothing to send, to learn whether its person may still keep the copy. */
  add(farm: Farm, open: OpenFarm): void {
    let hasSynced = false;
    const report = (): void => {
      if (this.open.get(farm.id)?.farm !== open) return;
      const work = unsentWorkOf(farm, open);
      const isSent = work.waiting + work.photos === 0;
      if (isSent && hasSynced) this.release(farm.id)?.close();
      if (isSent && work.refused === 0) this.unsent.delete(farm.id);
      else this.unsent.set(farm.id, work);
      this.onChange([...this.unsent.values()]);
    };
    const stops = [open.records.subscribeStatus(report), open.photos.subscribe(report)];
    this.open.set(farm.id, { farm: open, stopWatching: () => stops.forEach((stop) => stop()) });
    report();
    void open.sync().then(() => {
      hasSynced = true;
      report();
    });
  }

  /** For a farm that comes onto the screen. Answers it, if it is still open. */
  take(farmId: string): OpenFarm | undefined {
    this.unsent.delete(farmId);
    this.onChange([...this.unsent.values()]);
    return this.release(farmId);
  }

  sync(): void {
    for (const { farm } of this.open.values()) void farm.sync();
  }

  close(): void {
    for (const farmId of this.open.keys()) this.release(farmId)?.close();
  }

  private release(farmId: string): OpenFarm | undefined {
    const held = this.open.get(farmId);
    this.open.delete(farmId);
    held?.stopWatching();
    return held?.farm;
  }
}
