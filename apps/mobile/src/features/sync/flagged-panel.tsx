import {
  type Command,
  COMMANDS,
  type FarmReader,
  type Flag,
  formatDay,
  formatDollars,
  itemsOf,
  type LateChange,
  may,
  type Member,
} from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommand, useFarm, useFarmQuery } from '@/features/session';
import { Button, ButtonRow, Panel, Row } from '@/ui';

export interface Flagged {
  id: string;
  title: string;
  flags: Pick<Flag, 'message'>[];
  href: string;
  dismiss?: Command;
}

/** More appear as these are dealt with. */
const MOST_SHOWN = 50;

const FLAGGED = { index: 'byFlag', key: [true], limit: MOST_SHOWN } as const;

const LOTS_PAGE = '/payments/elevator';
const PAGES: Record<string, string> = { tickets: '/tickets', contracts: '/contracts', checks: '/payments' };
const LISTS: Record<string, string> = {
  lots: '/payments/elevator',
  plantings: '/settings/plantings',
  fields: '/settings/fields',
  owners: '/settings/owners',
};

async function pageOf(farm: FarmReader, { recordTable, recordId }: LateChange): Promise<string> {
  if (PAGES[recordTable]) return `${PAGES[recordTable]}/${encodeURIComponent(recordId)}`;
  if (recordTable === 'lots') return LOTS_PAGE;
  const movement = recordTable === 'movements' && (await farm.get('movements', recordId));
  return movement ? `/bins/${movement.binId}` : (LISTS[recordTable] ?? '/settings');
}

/** Only a device with finance holds these, and only an Owner accepts one. */
async function lateChanges(farm: FarmReader, member: Member): Promise<Flagged[]> {
  if (!may(member, 'finance')) return [];
  const mayAccept = may(member, COMMANDS['lateChange.dismissFlags'].permission);
  return Promise.all(
    (await farm.range('lateChanges', FLAGGED)).map(async (late) => ({
      ...late,
      href: await pageOf(farm, late),
      dismiss: mayAccept ? { name: 'lateChange.dismissFlags', input: { id: late.id } } : undefined,
    })),
  );
}

/** Changes to past years, contracts, lots, bins and the lists, for those who may put them right. */
export async function flaggedSetup(farm: FarmReader, member: Member): Promise<Flagged[]> {
  const contracts = await farm.range('contracts', FLAGGED);
  const fields = await itemsOf(farm, 'fields');
  const records = {
    contract: contracts.map((contract) => ({ ...contract, name: `Contract ${contract.contractNo}` })),
    bin: await farm.range('bins', { index: 'all' }),
    buyer: await itemsOf(farm, 'buyers'),
    crop: await itemsOf(farm, 'crops'),
    field: fields,
    owner: await itemsOf(farm, 'owners'),
    terms: (await farm.range('terms', { index: 'byDate' })).map((terms) => ({
      ...terms,
      name: 'A buyer’s terms',
    })),
    planting: (await farm.range('plantings', { index: 'byYear' })).map((planting) => ({
      ...planting,
      name: `${fields.find(({ id }) => id === planting.fieldId)?.name}, ${planting.cropYear}`,
    })),
  };
  const setup: Flagged[] = (Object.keys(records) as (keyof typeof records)[]).flatMap((noun) => {
    const dismissal = `${noun}.dismissFlags` as const;
    if (!may(member, COMMANDS[dismissal].permission)) return [];
    return records[noun]
      .filter(({ flagged }) => flagged)
      .map(({ id, name, flags }) => ({
        id,
        title: name,
        flags: flags ?? [],
        href:
          noun === 'contract' || noun === 'bin'
            ? `/${noun}s/${id}`
            : `/settings/${COMMANDS[dismissal].table}`,
        dismiss: { name: dismissal, input: { id } },
      }));
  });
  const lots = await farm.range('lots', FLAGGED);
  return [
    ...(await lateChanges(farm, member)),
    ...setup,
    ...lots.map(({ id, date, flags }): Flagged => ({
      id,
      flags,
      title: `Stored grain sold on ${formatDay(date)}`,
      href: LOTS_PAGE,
      dismiss: { name: 'lot.dismissFlags', input: { id } },
    })),
  ];
}

async function flaggedRecords(farm: FarmReader, member: Member): Promise<Flagged[]> {
  const tickets = await farm.range('tickets', FLAGGED);
  // A device without finance holds no checks.
  const checks = await farm.range('checks', FLAGGED);
  const bins = (await farm.range('bins', { index: 'all' })).filter(({ needsCount }) => needsCount);
  return [
    ...tickets.map(({ id, ticketNo, status, flags }): Flagged => ({
      id,
      flags,
      title: ticketNo ? `Ticket ${ticketNo}` : 'Ticket with no number',
      href: `/tickets/${id}`,
      // A void ticket is judged on its own page, where it can be brought back.
      dismiss: status === 'void' ? undefined : { name: 'ticket.dismissFlags', input: { id } },
    })),
    ...checks.map(({ id, amount, date, flags }): Flagged => ({
      id,
      flags,
      title: `Check for ${formatDollars(amount)} on ${formatDay(date)}`,
      href: `/payments/${encodeURIComponent(id)}`,
      dismiss: { name: 'check.dismissFlags', input: { id } },
    })),
    ...(await flaggedSetup(farm, member)),
    ...bins.map(({ id, name }) => ({
      id,
      title: `${name} needs a count`,
      flags: [{ message: 'A movement is held, because it does not fit the book figure.' }],
      href: `/bins/${id}`,
    })),
  ];
}

export function useFlagged(): Flagged[] | undefined {
  const { member } = useFarm();
  return useFarmQuery((farm) => flaggedRecords(farm, member), [member]);
}

/** Records that were saved with a doubt, because nobody was there to ask. */
export function FlaggedPanel({ records }: { records: Flagged[] }): ReactElement {
  const run = useCommand();
  return (
    <Panel title="Saved, but needs a look" rows>
      {records.map(({ id, title, flags, href, dismiss }) => (
        <Row key={id + title} title={title} detail={flags.map(({ message }) => message).join('\n')}>
          <ButtonRow>
            <Button
              size="small"
              label="Open"
              spoken={`Open ${title}`}
              onPress={() => router.navigate(href)}
            />
            {dismiss && (
              <Button
                size="small"
                label="It is right"
                spoken={`It is right: ${title}`}
                onPress={() => run(dismiss)}
              />
            )}
          </ButtonRow>
        </Row>
      ))}
    </Panel>
  );
}
