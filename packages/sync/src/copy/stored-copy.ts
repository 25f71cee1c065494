import { TABLE_NAMES, type MemoryFarm, type TableName } from '@grain/ledger';
import type { KeyChange } from '../device/device';
import type { Namespace } from '../device/namespace';
import type { PulledPage } from '../protocol';
import { letScreenDraw } from '../scheduling';
import { type Changes, rowsOf, sizeOf, tablesOf } from './changes';
import { packRows } from './columns';
import { type WorkingSet, workingSetOf } from './working-set';

const MANIFEST = 'manifest';
const SEGMENT_ROWS = 4_000;
/** How much may follow the working set before a new one is made. Start-up reads all of it. */
const MOST_LATE_SEGMENTS = 64;
const MOST_LATE_ROWS = 2_000;

interface Segment {
  key: string;
  size: number;
}

export interface Manifest {
  cursor: string;
  version: number;
  scope: string;
  /** The copy has caught up with the server at least once. */
  whole: boolean;
  /** Oldest first. A later segment's rows replace an earlier one's. */
  segments: Segment[];
  /** Stands in for the first `covers` segments at start-up. */
  workingSet?: { key: string; covers: number };
}

/** Another tab rewrote the copy while this one was reading it. */
export class CopyMoved extends Error {}

function totalSize(segments: Segment[]): number {
  return segments.reduce((total, { size }) => total + size, 0);
}

/** These records as `farm` has them, in segments of a size that loads without holding up the screen. */
async function segmentsOf(records: Map<TableName, Iterable<string>>, farm: MemoryFarm): Promise<Changes[]> {
  const segments: Changes[] = [];
  for (const [table, idSet] of records) {
    const ids = [...idSet];
    const live = farm.rows(table);
    for (let at = 0; at < ids.length; at += SEGMENT_ROWS) {
      const slice = ids.slice(at, at + SEGMENT_ROWS);
      if (slice.length > MOST_LATE_ROWS) await letScreenDraw();
      const rows = packRows(
        table,
        slice.flatMap((id) => live.get(id) ?? []),
      );
      const last = segments[segments.length - 1];
      const part = { [table]: { rows, deleted: slice.filter((id) => !live.has(id)) } };
      if (last && !last[table] && sizeOf(last) + slice.length <= SEGMENT_ROWS) Object.assign(last, part);
      else segments.push(part);
    }
  }
  return segments;
}

/**
 * The farm's copy on storage: pulled pages kept as they came, and a manifest that holds the cursor.
 * Segments never change, and the manifest is written after them and only if no other tab wrote it meanwhile.
 * So a crash or a second tab can leave a stray key, but never a cursor that is ahead of its rows.
 */
export class StoredCopy {
  /** The manifest that this tab's last page left. It saves a read, and the guard finds out if it is stale. */
  private appended: Manifest | null = null;

  constructor(
    private readonly namespace: Namespace,
    private readonly newId: () => string,
  ) {}

  manifest(): Promise<Manifest | null> {
    return this.namespace.readJson(MANIFEST);
  }

  async read<Value extends Changes | WorkingSet>(keys: string[]): Promise<Value[]> {
    const values = await this.namespace.readAllJson<Value>(keys);
    if (values.length < keys.length) throw new CopyMoved();
    return values;
  }

  /** Each segment as it is stored, or null if one is gone. */
  async readTexts({ segments }: Manifest): Promise<string[] | null> {
    const texts = await this.namespace.read(segments.map(({ key }) => key));
    return texts.every((text) => text !== null) ? texts : null;
  }

  /** Adds the page that follows version `from`. A fresh page needs `clear` first. Answers the version that storage has reached. */
  async append(page: PulledPage, from: number): Promise<number> {
    const { appended } = this;
    const follows = appended?.version === from && appended.scope === page.scope && from < page.version;
    for (let old = follows ? appended : await this.manifest(); ; old = await this.manifest()) {
      if (old && old.scope !== page.scope) return 0;
      // Another tab is ahead, or is making a new copy that this page would leave a gap in.
      const reached = old?.version ?? 0;
      if ((old && reached >= page.version) || reached < from) return reached;

      const { cursor, version, scope, more, changes } = page;
      const added = sizeOf(changes) > 0 ? [{ key: this.newId(), size: sizeOf(changes) }] : [];
      const segments = [...(old?.segments ?? []), ...added];
      const next = { ...old, cursor, version, scope, whole: old?.whole || !more, segments };
      const writes = added.map(({ key }): KeyChange => [key, JSON.stringify(changes)]);
      if (await this.replace(old, next, writes)) return (this.appended = next).version;
    }
  }

  async clear(): Promise<void> {
    await this.namespace.remove([MANIFEST]);
    await this.sweep();
  }

  isEmpty(): Promise<boolean> {
    return this.namespace.keys().then((keys) => keys.length === 0);
  }

  /** Removes whatever the manifest does not name. */
  async sweep(): Promise<void> {
    const keys = await this.namespace.keys();
    const manifest = await this.manifest();
    const used = new Set([
      MANIFEST,
      manifest?.workingSet?.key,
      ...(manifest?.segments ?? []).map(({ key }) => key),
    ]);
    await this.namespace.remove(keys.filter((key) => !used.has(key)));
  }

  /** When enough has piled up, joins the small segments and makes a new working set. `farm` is the copy at `cursor`. */
  async tidy(farm: MemoryFarm, cursor: string): Promise<void> {
    const old = await this.manifest();
    if (old?.cursor !== cursor) return;
    const late = old.segments.slice(old.workingSet?.covers ?? 0);
    if (late.length < MOST_LATE_SEGMENTS && totalSize(late) < MOST_LATE_ROWS) return;

    const liveRows = TABLE_NAMES.reduce((count, table) => count + farm.rows(table).size, 0);
    const isMostlyStale = totalSize(old.segments) > 2 * liveRows + SEGMENT_ROWS;
    const segments = isMostlyStale ? [] : [...old.segments];
    while (segments.length > 0 && totalSize(segments.slice(-1)) < SEGMENT_ROWS / 2) segments.pop();

    const joined = await this.joined(old.segments.slice(segments.length), farm);
    await this.rewrite(old, { ...old, segments }, joined, farm);
    await this.sweep();
  }

  /** Stores a whole farm as the copy at that place, unless there is a copy already. */
  async fill({ cursor, version, scope, whole }: Manifest, farm: MemoryFarm): Promise<void> {
    const everything = new Map(TABLE_NAMES.map((table) => [table, farm.rows(table).keys()]));
    await this.rewrite(
      null,
      { cursor, version, scope, whole, segments: [] },
      await segmentsOf(everything, farm),
      farm,
    );
  }

  /** Puts `next` in the place of `old`, with more segments and a new working set. */
  private async rewrite(
    old: Manifest | null,
    next: Manifest,
    added: Changes[],
    farm: MemoryFarm,
  ): Promise<void> {
    const segments = [...next.segments];
    const writes: KeyChange[] = [];
    for (const changes of added) {
      const key = this.newId();
      segments.push({ key, size: sizeOf(changes) });
      writes.push([key, JSON.stringify(changes)]);
      if (sizeOf(changes) > MOST_LATE_ROWS) await letScreenDraw();
    }
    const workingSet = { key: this.newId(), covers: segments.length };
    writes.push([workingSet.key, JSON.stringify(await workingSetOf(farm, this.newId()))]);
    await this.replace(old, { ...next, segments, workingSet }, writes);
  }

  /** The present state of each record that these segments mention, once. */
  private async joined(segments: Segment[], farm: MemoryFarm): Promise<Changes[]> {
    const mentioned = new Map<TableName, Set<string>>(TABLE_NAMES.map((table) => [table, new Set()]));
    for (const { key, size } of segments) {
      const [changes = {}] = await this.read<Changes>([key]);
      for (const [table, { deleted = [] }] of tablesOf(changes)) {
        const ids = rowsOf(changes, table).map(({ id }) => id);
        for (const id of [...ids, ...deleted]) mentioned.get(table)?.add(id);
      }
      if (size > MOST_LATE_ROWS) await letScreenDraw();
    }

    return segmentsOf(mentioned, farm);
  }

  private replace(old: Manifest | null, next: Manifest, writes: KeyChange[]): Promise<boolean> {
    const guard = { key: MANIFEST, value: old && JSON.stringify(old) };
    return this.namespace.write([...writes, [MANIFEST, JSON.stringify(next)]], guard);
  }
}
