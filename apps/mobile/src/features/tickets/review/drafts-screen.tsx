import {
  allCrops,
  countOf,
  formatDay,
  formatTwoDecimals,
  isUnplaced,
  showValue,
  type Ticket,
  totalTickets,
} from '@grain/ledger';
import { useFormik } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { BinField, FieldField, useNames } from '@/features/lists';
import { useScanner } from '@/features/scan';
import { useCommand, useFarm, useFarmQuery, useToday, useTrack } from '@/features/session';
import {
  Button,
  Checkbox,
  Columns,
  EmptyState,
  Form,
  LoadingScreen,
  Panel,
  Row,
  Screen,
  SubmitButton,
  toast,
} from '@/ui';

import { openTicket, ticketTitle } from '../open-ticket';
import { AFTER_SAVE } from './after-save';
import { sortDrafts, type Source } from './ready-drafts';
import { useJustOpened } from './use-just-opened';

interface DraftChoiceProps {
  load: Ticket;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
}

/** Says what saving it will do, as Review's Save does. */
function DraftChoice({ load, isTicked, onChange }: DraftChoiceProps): ReactElement {
  const names = useNames();
  const home = useFarmQuery((farm) => showValue(farm, 'parts', load.allocations), [load.allocations]);
  const effects = [
    `to ${home ?? '…'}`,
    load.binId && `out of ${names.bin(load.binId)}`,
    load.fieldId && `from ${names.field(load.fieldId)}`,
    isUnplaced(load) && 'field or bin not said',
  ];
  const facts = [
    names.buyer(load.buyerId),
    load.date && formatDay(load.date),
    isTicked ? effects.filter(Boolean).join(', ') : 'stays a Draft',
  ];
  return (
    <Checkbox
      label={`${ticketTitle(load)}: ${formatTwoDecimals(load.netBushels ?? 0)} bu`}
      hint={facts.join(' · ')}
      value={isTicked}
      onChange={onChange}
    />
  );
}

/** Saves together the Drafts in which nothing is doubted and about which the ledger has no question. */
export function DraftsScreen(): ReactElement {
  const { member: actor } = useFarm();
  const [today, names, run, track] = [useToday(), useNames(), useCommand(), useTrack()];
  const scanner = useScanner();
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const farmCrops = useFarmQuery(allCrops, []) ?? [];
  const isHeld = useJustOpened(true);
  const form = useFormik<Record<string, Source>>({
    initialValues: Object.fromEntries(farmCrops.map(({ id }) => [id, { binId: '', fieldId: '' }])),
    enableReinitialize: true,
    async onSubmit(_sources, helpers) {
      for (const { command, load } of ready.filter((each) => !leftOutIds.includes(each.load.id))) {
        if (!(await run(command, helpers)).ok) return;
        track('ticket_saved');
        scanner.learnFrom(load.id);
      }
      toast.success(`${countOf(ready.length, 'ticket')} saved`);
      if (doubtful.length === 0) AFTER_SAVE.list();
    },
  });
  const sources = form.values;
  // While they are being saved, the list stands still.
  const current = useFarmQuery(
    async (farm) => (form.isSubmitting ? undefined : sortDrafts(farm, { actor, today, sources, leftOutIds })),
    [actor, today, sources, leftOutIds, form.isSubmitting],
  );
  const [stack, setStack] = useState(current);
  if (current && current !== stack) setStack(current);
  const { ready = [], leftOut = [], doubtful = [] } = stack ?? {};
  if (!stack || Object.keys(sources).length === 0) return <LoadingScreen title="Drafts" />;

  const loads = [...ready.map(({ load }) => load), ...leftOut].sort((a, b) => a.entry - b.entry);
  const crops = [...new Set(loads.map(({ crop }) => crop ?? ''))];
  const { netBushels } = totalTickets(ready.map(({ load }) => load));
  const [next] = doubtful;
  const footer =
    ready.length > 0 ? (
      <SubmitButton
        size="main"
        label={`Save ${countOf(ready.length, 'ticket')}`}
        detail={`${formatTwoDecimals(netBushels)} bu`}
        disabled={isHeld}
      />
    ) : (
      next && (
        <Button
          kind="primary"
          size="main"
          label="Review the next Draft"
          onPress={() => openTicket(next.draft)}
        />
      )
    );

  return (
    <Form form={form} guard={false}>
      <Screen title="Drafts" width="form" footer={footer}>
        {crops.map((crop) => (
          <Panel key={crop} title={`${names.crop(crop)} that checks out`}>
            <Columns min={140}>
              <BinField name={`['${crop}'].binId`} label="Source bin" none="As listed" canAdd={false} />
              <FieldField name={`['${crop}'].fieldId`} none="As listed" canAdd={false} />
            </Columns>
            {loads
              .filter((load) => load.crop === crop)
              .map((load) => (
                <DraftChoice
                  key={load.id}
                  load={load}
                  isTicked={!leftOutIds.includes(load.id)}
                  onChange={(isTicked) =>
                    setLeftOutIds(
                      isTicked ? leftOutIds.filter((id) => id !== load.id) : [...leftOutIds, load.id],
                    )
                  }
                />
              ))}
          </Panel>
        ))}
        {next && (
          <Panel title="To review one by one" rows>
            {doubtful.map(({ draft, why }) => (
              <Row key={draft.id} title={ticketTitle(draft)} detail={why} onPress={() => openTicket(draft)} />
            ))}
          </Panel>
        )}
        {!next && loads.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            title="No Drafts"
            message="Scan a stack of tickets from the library, and save them here."
          />
        )}
      </Screen>
    </Form>
  );
}
