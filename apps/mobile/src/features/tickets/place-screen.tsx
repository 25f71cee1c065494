import { countOf, formatDay, formatTwoDecimals, groupsOf, type Ticket, unplacedLoads } from '@grain/ledger';
import { useFormik } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { BinField, FieldField, useNames } from '@/features/lists';
import { useCommand, useFarmQuery } from '@/features/session';
import {
  Button,
  Checkbox,
  EmptyState,
  Form,
  Inline,
  LoadingScreen,
  Panel,
  Screen,
  SegmentedField,
  SubmitButton,
  Text,
  toast,
  usePaged,
} from '@/ui';

import { ticketTitle } from './open-ticket';

const TITLE = 'Field or bin';

const SOURCES = [
  { value: 'field', label: 'The field' },
  { value: 'bin', label: 'A bin' },
];

interface LoadsProps {
  loads: Ticket[];
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
}

/** One crop's loads. Only one crop is ticked at a time, since a bin holds one. */
function Loads({ loads, tickedIds, onChange }: LoadsProps): ReactElement {
  const names = useNames();
  const { shown, more } = usePaged(loads);
  const ticked = loads.filter(({ id }) => tickedIds.includes(id)).map(({ id }) => id);
  const isAll = ticked.length === loads.length;
  return (
    <Panel title={names.crop(loads[0]?.crop)}>
      <Inline>
        <Button
          size="small"
          label={isAll ? 'Tick none' : `Tick all ${loads.length}`}
          onPress={() => onChange(isAll ? [] : loads.map(({ id }) => id))}
        />
      </Inline>
      {shown.map((load) => (
        <Checkbox
          key={load.id}
          label={`${ticketTitle(load)}: ${formatTwoDecimals(load.netBushels ?? 0)} bu`}
          hint={`${names.buyer(load.buyerId)} · ${formatDay(load.sortDate)}`}
          value={ticked.includes(load.id)}
          onChange={(isTicked) =>
            onChange(isTicked ? [...ticked, load.id] : ticked.filter((id) => id !== load.id))
          }
        />
      ))}
      {more}
    </Panel>
  );
}

/** Says, for many loads at once, where they came from. */
export function PlaceScreen(): ReactElement {
  const run = useCommand();
  const loads = useFarmQuery((farm) => unplacedLoads(farm), []);
  const form = useFormik({
    initialValues: { source: 'field', fieldId: '', binId: '', tickedIds: [] as string[] },
    validate: ({ source, binId }) => (source === 'bin' && !binId ? { binId: 'Choose a bin' } : {}),
    async onSubmit({ source, fieldId, binId, tickedIds }, helpers) {
      // They were delivered in the names that they have, whoever shares the field.
      const changes = source === 'bin' ? { binId } : { source, fieldId, ignoresShares: fieldId !== '' };
      for (const id of tickedIds) {
        if (!(await run({ name: 'ticket.save', input: { id, isNew: false, changes } }, helpers)).ok) return;
      }
      toast.success(`${countOf(tickedIds.length, 'load')} placed`);
      await helpers.setFieldValue('tickedIds', []);
    },
  });
  if (!loads) return <LoadingScreen title={TITLE} />;
  if (loads.length === 0) {
    return (
      <Screen title={TITLE} width="form">
        <EmptyState
          icon={CircleCheck}
          title="Every load is placed"
          message="Each one says that it came from a field or a bin."
        />
      </Screen>
    );
  }

  const { source, tickedIds } = form.values;
  const count = loads.filter(({ id }) => tickedIds.includes(id)).length;
  return (
    <Form form={form} guard={false}>
      <Screen
        title={TITLE}
        width="form"
        footer={<SubmitButton size="main" label={`Place ${countOf(count, 'load')}`} disabled={count === 0} />}
      >
        <Text>
          These loads do not say where they came from, so they are not counted as harvest or taken off a bin.
        </Text>
        <Panel>
          <SegmentedField name="source" label="They came from" options={SOURCES} />
          {source === 'bin' ? (
            <BinField canAdd={false} />
          ) : (
            <FieldField none="No field named" canAdd={false} />
          )}
        </Panel>
        {groupsOf(loads, ({ crop }) => crop).map((ofCrop) => (
          <Loads
            key={ofCrop[0].crop}
            loads={ofCrop}
            tickedIds={tickedIds}
            onChange={(ids) => form.setFieldValue('tickedIds', ids)}
          />
        ))}
      </Screen>
    </Form>
  );
}
