import { type ChangeLine, describeChanges, type TableName } from '@grain/ledger';
import { Unreachable } from '@grain/sync';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { useFarm, useFarmQuery, useFetched, useStoreValue } from '@/features/session';
import { Button, Loading, Panel, Row, space, Stack, Text } from '@/ui';

const fields = z.record(z.string(), z.unknown());
const eventSchema = z.object({
  action: z.enum(['created', 'changed', 'deleted']),
  displayName: z.string(),
  at: z.string(),
  entry: z.number(),
  before: fields,
  after: fields,
});
type Event = z.infer<typeof eventSchema> & { lines: ChangeLine[] };

const VERBS = { created: 'Added', changed: 'Changed', deleted: 'Deleted' };
const PAGE = 20;

function EventRow({ event: { action, displayName, at, lines } }: { event: Event }): ReactElement {
  return (
    <Row title={`${VERBS[action]} by ${displayName}`} detail={format(at, "MMM d, yyyy 'at' h:mm a")}>
      {action === 'changed' && (
        <Stack gap="xs">
          {lines.map(({ label, from, to }) => (
            <Text key={label} variant="secondary">
              {label}: <Text variant="caption">{to || 'cleared'}</Text>
              {from ? ` (was ${from})` : null}
            </Text>
          ))}
        </Stack>
      )}
    </Row>
  );
}

/** Who changed a record, what and when. It lives on the server, so it needs a signal. */
export function History({ table, id }: { table: TableName; id: string }): ReactElement {
  const open = useFarm();
  const { api, farm, records, member } = open;
  const [pages, setPages] = useState(1);
  const row = useFarmQuery((reader) => reader.get(table, id), [table, id]);
  const isPending = useStoreValue(open, () => records.isPending(table, id));
  const isOffline = useStoreValue(open, () => records.status.online === false);

  const { value, error, reload } = useFetched(async () => {
    const events: Event[] = [];
    let cursor: string | null | undefined;
    for (let page = 0; page < pages && (page === 0 || cursor); page++) {
      const { items, next } = await api.list(farm.id, 'history', eventSchema, {
        table,
        recordId: id,
        cursor,
        limit: PAGE,
      });
      for (const item of items)
        events.push({ ...item, lines: await describeChanges(records.farm, item.before, item.after) });
      cursor = next;
    }
    const told = events.filter(({ action, lines }) => action !== 'changed' || lines.length > 0);
    return { events: told, hasMore: Boolean(cursor), member };
  }, [table, id, pages, row, member, isPending, isOffline]);
  // What was fetched with the finance permission must not outlast it.
  const shown = value?.member === member ? value : undefined;

  return (
    <Panel title="History" rows testID="history">
      {isPending && (
        <Row title="Your change is not sent yet" detail="It will be listed once it has synced." />
      )}
      {shown?.events.map((event) => (
        <EventRow key={event.entry} event={event} />
      ))}
      {!shown && !error && <Loading />}
      {shown?.hasMore && (
        <Stack style={{ padding: space.md }}>
          <Button label="Show older" size="small" onPress={() => setPages(pages + 1)} />
        </Stack>
      )}
      {error && (
        <Stack gap="md" align="flex-start" style={{ padding: space.lg }}>
          <Text color="muted">
            {error instanceof Unreachable
              ? 'History needs a signal. It will load when you are back online.'
              : error.message}
          </Text>
          <Button label="Try again" size="small" onPress={reload} />
        </Stack>
      )}
    </Panel>
  );
}
