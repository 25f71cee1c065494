import type { Command, FarmReader, Member, Outcome, TableName } from '@grain/ledger';
import type { Unsubscribe } from '../listeners';

export interface SyncStatus {
  /** `removed`: the copy is gone and unsent work is kept. `suspended`: the server was restored, and an Owner must confirm this person. */
  access: 'member' | 'suspended' | 'removed' | 'signed-out';
  /** Whether the last request reached the server. `null` before the first. */
  online: boolean | null;
  /** The farm's records are still arriving for the first time, so lists and totals are partial. */
  downloading: boolean;
  /** Changes that the server has not yet accepted. */
  waiting: number;
  /** When the device last heard from the server, by the device's clock. */
  syncedAt: number | null;
  /** Why syncing fails although the server can be reached: a full disk, at either end. */
  error: string | null;
  /** The app and the server are of different formats, and this is the older. `error` says so in words. */
  mustUpdate: 'app' | 'server' | null;
}

/** A change that the server turned down. It stays, whole, until a person retries or discards it. */
export interface RefusedWrite {
  id: string;
  command: Command;
  code: string;
  message: string;
  /** The device's day when it was made. */
  madeOn: string;
}

export interface SubmitAllOptions {
  onProgress?(done: number): void;
  /** Stops between batches. What was saved by then stays saved. */
  signal?: AbortSignal;
}

/**
 * One farm's records, for one person.
 * `member`, `status` and `refused` are replaced when they change, so they can be compared by identity.
 */
export interface RecordStore {
  /** The server's copy with this device's unsent changes on top. */
  readonly farm: FarmReader;
  /** `null` until a new device first reaches the server, and after removal. */
  readonly member: Member | null;
  readonly status: SyncStatus;
  readonly refused: readonly RefusedWrite[];

  /** Runs the command by the ledger's rules. An accepted one is stored durably before this resolves. Rejects only when storage fails. */
  submit(command: Command): Promise<Outcome>;
  /** Submits each in turn, and answers their outcomes in order. A refused one does not stop the rest. */
  submitAll(commands: readonly Command[], options?: SubmitAllOptions): Promise<Outcome[]>;
  /** What `submit` would answer, and the farm as it would then be. Nothing is saved. */
  preview(command: Command): Promise<Outcome & { farm: FarmReader }>;
  /** Whether the person changed this record here, and the server does not have that yet. */
  isPending(table: TableName, id: string): boolean;

  /** Submits a refused write again, as it was or corrected. It leaves `refused` only if the ledger accepts it. */
  retry(refusedId: string, corrected?: Command): Promise<Outcome>;
  discard(refusedId: string): Promise<void>;

  /** Sends and fetches now. Never rejects: `status` says how it went. */
  sync(): Promise<void>;
  /** Calls back when any record, or `member`, changes. */
  subscribe(listener: () => void): Unsubscribe;
  /** Calls back when `status`, `refused` or an answer of `isPending` changes. */
  subscribeStatus(listener: () => void): Unsubscribe;
}
