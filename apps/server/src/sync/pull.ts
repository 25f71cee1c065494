import { FORMAT, maySee, TABLE_NAMES, type Member } from '@grain/ledger';
import type { Answer, PulledPage } from '@grain/sync';
import { sql } from 'kysely';
import { runCompiled } from '../db/compiled';
import type { Caller } from '../farms/membership';
import { readFarm } from '../farms/read-farm';
import type { Services } from '../services';
import { changesIn, type Span } from './changes';
import { type Claim, formatCursor, scopeOf, startOf } from './cursor';

/** A page ends with the version that takes it past this many rows. */
const PAGE_ROWS = 8_000;
const PAGE_VERSIONS = 4_000;

type Page = Pick<PulledPage, 'cursor' | 'version' | 'changes'>;

/** Pages that are being read. One commit wakes all of a farm's devices, and those of one scope want the same page. */
const beingRead = new Map<string, Promise<Page>>();

function shared(key: string, read: () => Promise<Page>): Promise<Page> {
  let page = beingRead.get(key);
  if (!page) beingRead.set(key, (page = read().finally(() => beingRead.delete(key))));
  return page;
}

async function pageAfter(span: Omit<Span, 'to'>, member: Member): Promise<Page> {
  const { tx, farmId, from } = span;
  const commits = await runCompiled(tx, 'commits since', [farmId, from], () =>
    tx
      .selectFrom('commits')
      .select(['version', 'token', 'rowCount', 'tables'])
      .where('farmId', '=', farmId)
      .where('version', '>=', from)
      .orderBy('version')
      .limit(sql.lit(PAGE_VERSIONS)),
  );
  const touched = new Set<string>();
  let last = { version: from, token: '' };
  let rowCount = 0;
  for (const commit of commits) {
    if (rowCount >= PAGE_ROWS) break;
    last = commit;
    if (commit.version === from) continue;
    rowCount += commit.rowCount;
    for (const table of commit.tables.split(',')) touched.add(table);
  }
  const { version, token } = last;
  const tables = TABLE_NAMES.filter((table) => touched.has(table) && maySee(member, table));
  const changes = await changesIn({ ...span, to: version }, tables, member);
  return { cursor: formatCursor({ version, token, scope: scopeOf(member) }), version, changes };
}

/** The next page of changes past a device's cursor, from one snapshot. */
export function pull(services: Services, caller: Caller, claim: Claim): Promise<Answer> {
  return readFarm(services, caller, async ({ tx, member, version: newest }) => {
    const { farmId } = caller;
    const { version: from, epoch, restored } = await startOf(tx, farmId, member, claim);
    const scope = `${epoch}.${scopeOf(member)}.${FORMAT}`;
    const read = (): Promise<Page> =>
      pageAfter({ tx, dialect: services.database.dialect, farmId, from }, member);
    let page: Page;
    if (from === 0 || !claim.cursor) page = await read();
    else if (from === newest) page = { cursor: claim.cursor, version: from, changes: {} };
    // The cursor's token was just found in this database, so the key can mean no other farm's rows.
    else page = await shared(`${farmId} ${claim.cursor} ${newest} ${scope}`, read);
    return {
      now: services.now(),
      epoch,
      restored,
      member,
      receipts: [],
      page: { fresh: from === 0, scope, more: page.version < newest, ...page },
    };
  });
}
