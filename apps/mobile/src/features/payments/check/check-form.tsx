import { type Check, countOf, figureCheck } from '@grain/ledger';
import { useFormikContext } from 'formik';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { BuyerField, OwnerField } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import {
  Button,
  EmptyState,
  Heading,
  Inline,
  NumberField,
  Panel,
  Screen,
  SubmitButton,
  TextField,
  usePaged,
} from '@/ui';

import { CheckFields, DeductionFields } from '../check-fields';
import { CheckWays } from '../check-ways';
import { checkSoFar, type CheckValues } from './check-values';
import { Difference } from './difference';
import { PayablePanel } from './payable-panel';
import { keyOf, payablesOf } from './payables';
import { SheetPhoto } from './sheet-photo';
import { UnmatchedFields } from './unmatched-fields';

/** A check, load by load: a new one, or one that is being corrected. It stands inside a `<Form>`. */
export function CheckForm({ id, correcting }: { id: string; correcting?: Check }): ReactElement {
  const { values, setFieldValue } = useFormikContext<CheckValues>();
  const { buyerId, ownerId, amount, lines, deductionLines } = values;
  const payables = useFarmQuery((farm) => payablesOf(farm, buyerId, ownerId, correcting), [buyerId, ownerId]);
  const figured = useFarmQuery(
    (farm) => figureCheck(farm, { id, ...checkSoFar(values) }),
    [amount, lines, deductionLines],
  );
  const { shown, more } = usePaged(payables ?? []);
  const ticked = new Set(lines.map(keyOf));
  const due = payables?.flatMap(({ ticks }) => ticks.filter(({ isDue }) => isDue)) ?? [];
  const unticked = due.filter(({ line }) => !ticked.has(keyOf(line))).map(({ line }) => line);
  // What was ticked is another buyer's or payee's, and could no longer be seen.
  const untick = (): void =>
    void setFieldValue(
      'lines',
      lines.filter(({ saleId }) => !saleId || correcting?.lines.some((line) => line.saleId === saleId)),
    );
  const tickAll = (): void =>
    void setFieldValue(
      'lines',
      unticked.length > 0 ? [...lines, ...unticked] : lines.filter(({ saleId }) => !saleId),
    );

  return (
    <Screen
      title={correcting ? 'Correct the check' : 'Enter a check'}
      width="form"
      footer={
        <>
          {figured && lines.length > 0 && <Difference figured={figured} hasTotal={amount.trim() !== ''} />}
          <SubmitButton label="Save check" size="main" />
        </>
      }
    >
      {!correcting && <CheckWays way="check" />}
      <Panel title="The check">
        <BuyerField canAdd={false} placeholder="Who wrote it" onChange={untick} />
        <OwnerField label="Payee" onChange={untick} />
        <NumberField name="amount" label="Check total" prefix="$" />
        <CheckFields />
      </Panel>
      {due.length > 0 && (
        <Inline spread>
          <Heading>{countOf(due.filter(({ load }) => load).length, 'unpaid ticket')}</Heading>
          <Button label={unticked.length === 0 ? 'Untick all' : 'Tick all'} size="small" onPress={tickAll} />
        </Inline>
      )}
      {shown.map((payable) => (
        <PayablePanel key={payable.sale.id} {...payable} />
      ))}
      {more}
      {buyerId !== '' && payables?.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="This buyer owes nothing"
          message="If the check is for grain stored there, sell it first, under Payments and At the elevator."
        />
      )}
      {buyerId !== '' && (
        <>
          <Panel title="Taken from the whole check">
            <DeductionFields name="deductionLines" />
          </Panel>
          <UnmatchedFields />
          {!correcting?.photoKey && <SheetPhoto />}
        </>
      )}
      {correcting && (
        <Panel>
          <TextField
            name="reason"
            label="Reason"
            hint="Why it is being corrected. It is kept in the history."
          />
        </Panel>
      )}
    </Screen>
  );
}
