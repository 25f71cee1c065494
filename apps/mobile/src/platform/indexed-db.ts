/** One connection to the browser's database, opened again whenever it is lost. */
import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';

const STORES = ['values', 'files', 'secrets'] as const;
type StoreName = (typeof STORES)[number];

/** What browsers throw on a connection that they have closed, as iOS does to a page in the background. */
const LOST = ['InvalidStateError', 'UnknownError', 'AbortError'];
// "Saved" must mean on the disk, not in a buffer that a flat battery empties.
const DURABLE = { durability: 'strict' } as const;

let connection: Promise<IDBPDatabase> | undefined;
let shown: Promise<unknown> = Promise.resolve();
const unfinished = new Set<{ abort(): void }>();

function track(transaction: { abort(): void; done: Promise<void> }): void {
  const forget = (): unknown => unfinished.delete(transaction);
  unfinished.add(transaction);
  transaction.done.then(forget, forget);
}

async function connect(): Promise<IDBPDatabase> {
  await shown;
  return openDB('grain-tickets', 1, {
    upgrade(created, _from, _to, transaction) {
      track(transaction);
      for (const name of STORES) created.createObjectStore(name);
    },
  });
}

function disconnect(lost = connection): void {
  if (connection === lost) connection = undefined;
  lost?.then((database) => database.close()).catch(() => undefined);
}

// WebKit freezes a page that is left, with its transactions open, and the next page's writes wait on them for good.
addEventListener('pagehide', () => {
  shown = new Promise((resolve) => addEventListener('pageshow', resolve, { once: true }));
  for (const transaction of unfinished) {
    try {
      transaction.abort();
    } catch {
      // It is committing, which needs no more of this page.
    }
  }
  disconnect();
});

/** Runs one transaction, and resolves once it is committed. `work` may be run twice. */
export async function transact<Mode extends 'readonly' | 'readwrite', Result>(
  name: StoreName,
  mode: Mode,
  work: (store: IDBPObjectStore<unknown, [StoreName], StoreName, Mode>) => Promise<Result>,
): Promise<Result> {
  for (let isLastTry = false; ; isLastTry = true) {
    const used = (connection ??= connect());
    try {
      const transaction = (await used).transaction(name, mode, DURABLE);
      track(transaction);
      const [result] = await Promise.all([work(transaction.store), transaction.done]);
      return result;
    } catch (error) {
      disconnect(used);
      if (isLastTry || !LOST.includes((error as Error).name)) throw error;
    }
  }
}
