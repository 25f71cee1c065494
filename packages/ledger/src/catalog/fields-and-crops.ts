/** Merging a misspelt field or crop into the right one. A new table that names either must say here what becomes of it. */
import { dequal } from 'dequal/lite';
import { releaseHeld } from '../bins/post';
import { question, type Work } from '../kernel/command';
import type { Selection } from '../kernel/farm-reader';
import { isRefused, type Refused, type Warning } from '../kernel/outcome';
import { eachPage } from '../kernel/scan';
import type { IndexName, Row, TableName } from '../kernel/tables';
import { defineMerge } from '../lists/merge-item';
import { loadSizesOf } from '../plantings/loads';
import { type Planting, plantingId } from '../plantings/records';
import type { Ticket } from '../tickets/records';
import { writeTicket } from '../tickets/write-ticket';

type Link = 'crop' | 'fieldId';
type Naming<L extends Link> = { [T in TableName]: L extends keyof Row<T> ? T : never }[TableName];

/** An index of all the table's rows, or null where they follow from others. Tickets come last, to find their draws moved. */
type Walks<L extends Link> = { [T in Exclude<Naming<L>, 'plantings'>]: IndexName<T> | null };

const WALKS: { [L in Link]: Walks<L> } = {
  fieldId: { movements: 'byDate', tickets: 'byDate' },
  crop: {
    bins: 'all',
    movements: 'byDate',
    contracts: 'byEndDate',
    lots: 'byDate',
    sales: 'byDate',
    terms: 'byDate',
    deliveries: null,
    holdings: null,
    tickets: 'byDate',
  },
};

async function moveRows(work: Work, link: Link, fromId: string, toId: string): Promise<void> {
  for (const [table, index] of Object.entries(WALKS[link]) as [TableName, Selection['index'] | null][]) {
    if (!index) continue;
    await eachPage(work.farm, table, { index }, async (rows) => {
      for (const row of rows.filter((each) => Reflect.get(each, link) === fromId)) {
        if (table === 'tickets') await writeTicket(work, { ...(row as Ticket), [link]: toId });
        else await work.farm.put<TableName>(table, { ...row, [link]: toId });
      }
    });
  }
}

/** Where both have a planting in one year, the kept one's figures stand and the other's fill its blanks. */
async function movePlantings(work: Work, link: Link, fromId: string, toId: string): Promise<Warning[]> {
  const { farm } = work;
  const warnings: Warning[] = [];
  for (const planting of await farm.range('plantings', { index: 'byYear' })) {
    if (planting[link] !== fromId) continue;
    const id = plantingId({ ...planting, [link]: toId });
    const kept: Planting = (await farm.get('plantings', id)) ?? { ...planting, [link]: toId, id };
    if (!dequal(kept.shares, planting.shares) && (await loadSizesOf(farm, planting)).length > 0) {
      const message = `The two have different shares in ${planting.cropYear}. The harvest will be shared as the one that you keep is.`;
      warnings.push({ code: 'unlike_items', message });
    }
    await farm.delete('plantings', planting.id);
    await farm.put('plantings', {
      ...kept,
      acres: kept.acres ?? planting.acres,
      expectedYield: kept.expectedYield ?? planting.expectedYield,
    });
  }
  return warnings;
}

async function moveAll(
  work: Work,
  link: Link,
  fromId: string,
  toId: string,
  doubts: Warning[] = [],
): Promise<Refused | void> {
  const answer = question(work, [...doubts, ...(await movePlantings(work, link, fromId, toId)).slice(0, 1)]);
  if (isRefused(answer)) return answer;
  await moveRows(work, link, fromId, toId);
}

export const mergeField = defineMerge('fields', (work, merged, kept) =>
  moveAll(work, 'fieldId', merged.id, kept.id),
);

export const mergeCrop = defineMerge('crops', async (work, merged, kept) => {
  const message = `${merged.name} is ${merged.standardLbsPerBu} lbs a bushel and ${kept.name} is ${kept.standardLbsPerBu}. Saved loads keep the bushels that they have.`;
  const doubts: Warning[] =
    merged.standardLbsPerBu === kept.standardLbsPerBu ? [] : [{ code: 'unlike_items', message }];
  const refused = await moveAll(work, 'crop', merged.id, kept.id, doubts);
  if (refused) return refused;
  // A load may have been held only because its bin seemed to hold another crop.
  const bins = await work.farm.range('bins', { index: 'all' });
  await releaseHeld(
    work.farm,
    bins.map(({ id }) => id),
  );
});
