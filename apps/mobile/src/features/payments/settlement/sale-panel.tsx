import {
  exact,
  type FiguredLine,
  formatDay,
  formatDollars,
  formatPrice,
  formatTwoDecimals,
  type SaleLoad,
  valueOf,
} from '@grain/ledger';
import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNames } from '@/features/lists';
import { ticketTitle } from '@/features/tickets';
import { Checkbox, Columns, Fact, Figure, NumberField, Panel, space, Stack, Text, usePaged } from '@/ui';

import { DeductionFields } from '../check-fields';
import { figureTyped } from '../deduction-lines';
import { loadKey } from '../load-listing';
import { PriceButton } from '../sale/price-button';
import { bushelsAtPrice, UNPRICED } from '../words';
import { isTicked, type Payable, type SettlementValues, withTicks } from './settlement-values';

const LOADS_AT_FIRST = 50;

interface TickProps {
  payable: Payable;
  tickKey: string;
  label: string;
  hint: string;
  trailing?: ReactNode;
  /** The field that opens when it is ticked. */
  children: ReactNode;
}

function Tick({ payable, tickKey, children, ...checkbox }: TickProps): ReactElement {
  const { values, setValues } = useFormikContext<SettlementValues>();
  const on = tickKey in values.ticked;
  return (
    <Stack style={styles.tick}>
      <Columns min={280} gap="md">
        <Checkbox
          {...checkbox}
          value={on}
          onChange={(next) => void setValues(withTicks(values, [payable], next, tickKey))}
        />
        {on && children}
      </Columns>
    </Stack>
  );
}

function LoadTick({ payable, load }: { payable: Payable; load: SaleLoad }): ReactElement {
  const { ticket, sale, unpaidBu, paidBu } = load;
  const key = loadKey(load);
  const paying = figureTyped(useFormikContext<SettlementValues>().values.ticked[key] ?? '');
  const shortBu = exact.subtract(unpaidBu, paying);
  const gap = `${formatTwoDecimals(Math.abs(shortBu))} bu ${shortBu > 0 ? 'short' : 'over'}`;
  return (
    <Tick
      payable={payable}
      tickKey={key}
      label={ticketTitle(ticket)}
      hint={formatDay(ticket.sortDate) + (paidBu > 0 ? ' · part paid' : '')}
      trailing={<Figure size="row" value={formatTwoDecimals(unpaidBu)} unit="bu" />}
    >
      <NumberField
        name={`ticked.${key}`}
        label={`Bushels paid on ${ticketTitle(ticket).toLowerCase()}`}
        hideLabel
        unit="bu paid"
        highlighted={shortBu !== 0}
        hint={
          shortBu === 0
            ? undefined
            : `${gap}: ${formatDollars(valueOf(Math.abs(shortBu), sale.pricePerBu) ?? 0)}`
        }
      />
    </Tick>
  );
}

function LumpTick({ payable }: { payable: Payable }): ReactElement {
  const { id, title, bushels, balance } = payable.sale;
  return (
    <Tick
      payable={payable}
      tickKey={id}
      label={balance === null ? 'An advance' : 'The balance'}
      hint={
        balance === null
          ? `${formatTwoDecimals(bushels)} bu delivered`
          : `${formatDollars(balance)} left after its tickets`
      }
    >
      <NumberField
        name={`ticked.${id}`}
        label={`Cash on ${title}`}
        prefix="$"
        hint="Leave blank for the rest of the check."
      />
    </Tick>
  );
}

/** One sale of the buyer's: its unpaid tickets to tick, then its deductions and what it should bring. */
export function SalePanel({ payable, line }: { payable: Payable; line?: FiguredLine }): ReactElement {
  const { sale, loads } = payable;
  const { values } = useFormikContext<SettlementValues>();
  const { shown, more } = usePaged(loads, LOADS_AT_FIRST);
  const crop = useNames().crop(sale.crop);
  const isPaid = isTicked(payable, values);
  const terms = `${crop} · ${sale.pricePerBu === null ? UNPRICED : formatPrice(sale.pricePerBu)}`;

  return (
    <Panel title={sale.title} aside={<Text variant="secondary">{terms}</Text>} rows testID="settlement-sale">
      {shown.map((load) => (
        <LoadTick key={load.ticket.id} payable={payable} load={load} />
      ))}
      {more}
      {loads.length === 0 && <LumpTick payable={payable} />}
      {sale.pricePerBu === null && !isPaid && (
        <Stack style={styles.tick} gap="sm" align="flex-start">
          <Text variant="secondary">Its tickets can be ticked once it has a price.</Text>
          <PriceButton sale={sale} />
        </Stack>
      )}
      {isPaid && line && line.value !== null && (
        <Fact label={bushelsAtPrice(line.bushels, line.pricePerBu)}>{formatDollars(line.value)}</Fact>
      )}
      {isPaid && (
        <Stack style={styles.deductions}>
          <DeductionFields name={`deductions.${sale.id}`} />
        </Stack>
      )}
      {isPaid && line && line.expected !== null && line.deductions !== 0 && (
        <Fact label="Should bring">{formatDollars(line.expected)}</Fact>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tick: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  deductions: { padding: space.lg },
});
