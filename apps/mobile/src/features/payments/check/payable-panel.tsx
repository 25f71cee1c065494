import { exact, formatDollars, formatPrice, formatTwoDecimals, type Load, valueOf } from '@grain/ledger';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { typed, useNames } from '@/features/lists';
import {
  Button,
  Checkbox,
  Columns,
  Figure,
  Inline,
  NumberField,
  Panel,
  space,
  Stack,
  Text,
  usePaged,
} from '@/ui';

import { DeductionFields } from '../check-fields';
import { figureTyped } from '../deduction-lines';
import { PriceButton } from '../sale/price-button';
import { UNPRICED } from '../words';
import type { CheckValues, TypedLine } from './check-values';
import { keyOf, type Payable, type Tick } from './payables';

const LOADS_AT_FIRST = 50;

function describeGap(line: TypedLine, load: Load | undefined): string | undefined {
  const shortBu = load ? exact.subtract(load.pricedBu, load.paidBu, figureTyped(line.bushels)) : 0;
  if (shortBu === 0) return undefined;
  const dollars = formatDollars(valueOf(Math.abs(shortBu), load?.pricePerBu ?? null) ?? 0);
  return `${formatTwoDecimals(Math.abs(shortBu))} bu ${shortBu > 0 ? 'short' : 'over'}: ${dollars}`;
}

function LineFields({ tick, line, at }: { tick: Tick; line: TypedLine; at: number }): ReactElement {
  const [isOpen, setOpen] = useState(Boolean(line.price) || line.deductions.length > 0);
  const of = ` on ${tick.load ? tick.label.toLowerCase() : 'this sale'}`;
  const gap = describeGap(line, tick.load);
  return (
    <Stack gap="sm">
      {line.opened ? (
        <NumberField
          name={`lines.${at}.bushels`}
          label={`Bushels paid${of}`}
          hideLabel
          unit="bu paid"
          highlighted={gap !== undefined}
          hint={gap}
        />
      ) : (
        <NumberField
          name={`lines.${at}.dollars`}
          label={`Dollars${of}`}
          prefix="$"
          signed
          hint={line.ticketId ? undefined : 'Before deductions. Leave it blank for the rest of the check.'}
        />
      )}
      {isOpen ? (
        <>
          {line.opened && (
            <NumberField
              name={`lines.${at}.price`}
              label={`Price paid${of}`}
              prefix="$"
              placeholder={typed(tick.load?.pricePerBu)}
            />
          )}
          <DeductionFields name={`lines.${at}.deductions`} of={of} />
          {line.deductions.length > 0 && (
            <NumberField
              name={`lines.${at}.overcharged`}
              label={`Charged too much${of}`}
              prefix="$"
              hint="Of these deductions, what you do not accept. It stays owed."
            />
          )}
        </>
      ) : (
        <Inline>
          <Button
            label={line.opened ? 'Price or deductions' : 'Deductions'}
            spoken={`Price or deductions${of}`}
            size="small"
            onPress={() => setOpen(true)}
          />
        </Inline>
      )}
    </Stack>
  );
}

function TickRow({ tick }: { tick: Tick }): ReactElement {
  const { values, setFieldValue } = useFormikContext<CheckValues>();
  const isOwn = (line: TypedLine): boolean => keyOf(line) === keyOf(tick.line);
  const set = (on: boolean): void =>
    void setFieldValue(
      'lines',
      on ? [...values.lines, tick.line] : values.lines.filter((line) => !isOwn(line)),
    );
  return (
    <Stack style={styles.tick}>
      <Columns min={280} gap="md">
        <Checkbox
          label={tick.label}
          hint={tick.hint}
          trailing={<Figure size="row" value={tick.figure} />}
          value={values.lines.some(isOwn)}
          onChange={set}
        />
        {values.lines
          .flatMap((line, at) => (isOwn(line) ? [{ line, at }] : []))
          .map(({ line, at }, place) => (
            <LineFields key={place} tick={tick} line={line} at={at} />
          ))}
      </Columns>
    </Stack>
  );
}

/** One sale of the buyer's, with what is open on it to tick. */
export function PayablePanel({ sale, ticks }: Payable): ReactElement {
  const { shown, more } = usePaged(ticks, LOADS_AT_FIRST);
  const terms = `${useNames().crop(sale.crop)} · ${sale.pricePerBu === null ? UNPRICED : formatPrice(sale.pricePerBu)}`;
  return (
    <Panel title={sale.title} aside={<Text variant="secondary">{terms}</Text>} rows testID="check-sale">
      {shown.map((tick) => (
        <TickRow key={keyOf(tick.line)} tick={tick} />
      ))}
      {more}
      {sale.unpricedBu > 0 && (
        <Stack style={styles.tick} gap="sm" align="flex-start">
          <Text variant="secondary">A load can be ticked once it has a price.</Text>
          <PriceButton sale={sale} />
        </Stack>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ tick: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
