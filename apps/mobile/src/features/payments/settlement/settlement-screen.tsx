import { countOf, figureSettlement, unpaidLoads } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { BuyerField } from '@/features/lists';
import { newId, request, useCommand, useFarm, useFarmQuery, useToday, useTrack } from '@/features/session';
import {
  Button,
  EmptyState,
  Form,
  goBack,
  Heading,
  Inline,
  NumberField,
  Panel,
  Screen,
  SubmitButton,
  toast,
  usePaged,
} from '@/ui';

import { CheckFields } from '../check-fields';
import { figureTyped } from '../deduction-lines';
import { type FieldPaths, throughPaths } from '../field-paths';
import { Difference } from './difference';
import { SalePanel } from './sale-panel';
import {
  linesSoFar,
  type Payable,
  payablesOf,
  settlementToSave,
  type SettlementValues,
  ticksOf,
  withTicks,
} from './settlement-values';
import { SheetPhoto } from './sheet-photo';

function blankSettlement(buyerId: string, date: string): SettlementValues {
  return {
    buyerId,
    date,
    checkTotal: '',
    method: 'Check',
    reference: '',
    ticked: {},
    deductions: {},
    photo: null,
  };
}

/** One check, over many tickets and sales. */
export function SettlementScreen(): ReactElement {
  const asked = useLocalSearchParams<{ buyerId?: string }>();
  const [id] = useState(newId);
  const [initialValues] = useState(blankSettlement(asked.buyerId ?? '', useToday()));
  const { records, photos } = useFarm();
  const run = useCommand();
  const track = useTrack();

  const form = useFormik({
    initialValues,
    validate: ({ buyerId }) => (buyerId ? {} : { buyerId: 'Choose a buyer' }),
    async onSubmit(values, helpers) {
      const { buyerId, photo } = values;
      const sheet = { kind: 'settlement', id } as const;
      const paths: FieldPaths = new Map();
      const input = { id, ...settlementToSave(values, await payablesOf(records.farm, buyerId), paths) };
      if (photo && !(await request(() => photos.save(sheet, photo)))) return;
      if (!(await run({ name: 'settlement.record', input }, throughPaths(helpers, paths))).ok) {
        return photos.discard(sheet);
      }
      track('payment_recorded');
      toast.success('Settlement recorded');
      // What the check left out is the next thing that anyone wants to know.
      const leftOut = (await unpaidLoads(records.farm, buyerId)).some((load) => load.unpaidDollars !== null);
      if (leftOut) router.replace({ pathname: '/payments/unpaid', params: { buyerId } });
      else goBack();
    },
  });
  const { values } = form;
  const { buyerId, checkTotal, ticked, deductions } = values;
  const payables: Payable[] | undefined = useFarmQuery((farm) => payablesOf(farm, buyerId), [buyerId]);
  const figured = useFarmQuery(
    (farm) => figureSettlement(farm, linesSoFar(values, payables ?? []), figureTyped(checkTotal)),
    [payables, ticked, deductions, checkTotal],
  );
  const { shown, more } = usePaged(payables ?? []);
  const withLoads = payables?.filter(({ loads }) => loads.length > 0) ?? [];
  const ticks = withLoads.flatMap(ticksOf);
  const allTicked = ticks.every(([key]) => key in ticked);

  return (
    <Form form={form}>
      <Screen
        title="Record settlement"
        width="form"
        footer={
          <>
            {figured && figured.lines.length > 0 && (
              <Difference figured={figured} hasTotal={checkTotal.trim() !== ''} />
            )}
            <SubmitButton label="Save settlement" size="main" />
          </>
        }
      >
        <Panel title="The check">
          <BuyerField canAdd={false} placeholder="Who wrote it" />
          <NumberField name="checkTotal" label="Check total" prefix="$" />
          <CheckFields />
        </Panel>
        {ticks.length > 0 && (
          <Inline spread>
            <Heading>{countOf(ticks.length, 'unpaid ticket')}</Heading>
            <Button
              label={allTicked ? 'Untick all' : 'Tick all'}
              size="small"
              onPress={() => form.setValues(withTicks(values, withLoads, !allTicked))}
            />
          </Inline>
        )}
        {shown.map((payable) => (
          <SalePanel
            key={payable.sale.id}
            payable={payable}
            line={figured?.lines.find(({ saleId }) => saleId === payable.sale.id)}
          />
        ))}
        {more}
        {buyerId !== '' && payables?.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            title="This buyer owes nothing"
            message="If the check is for grain stored there, sell it first, under Payments and At the elevator."
          />
        )}
        {shown.length > 0 && <SheetPhoto />}
      </Screen>
    </Form>
  );
}
