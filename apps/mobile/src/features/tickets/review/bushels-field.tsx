import { formatNumber, formatTwoDecimals, type Ticket } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { Button, type FieldLook, Input, Notice } from '@/ui';
import { useBoundField } from '@/ui/fields/use-bound-field';
import { textStyles } from '@/ui/text';

import { describeOverride } from '../describe-override';
import { useOpenTicket } from './use-ticket-form';

const LARGE = { fontFamily: textStyles.figure.fontFamily, fontSize: textStyles.figure.fontSize };

function workingOf({ netLbs, standardLbsPerBu, overriddenBy }: Ticket): string | undefined {
  if (overriddenBy) return undefined;
  if (netLbs === null) return 'Worked out from the weights. Type it if the ticket prints its own.';
  if (standardLbsPerBu === null) return 'Choose the crop to work it out.';
  return `${formatNumber(netLbs)} lbs ÷ ${formatNumber(standardLbsPerBu)} lbs a bushel`;
}

/** The bushels printed after shrink, when they have been set aside but the weights are still those of the photo. */
function unusedPrinted(
  read: Ticket,
  { overriddenBy, scaleBushels, grossLbs, tareLbs }: Ticket,
): number | undefined {
  const printed = read.overriddenBy === 'reader' ? read.netBushels : null;
  const isSameLoad = grossLbs === read.grossLbs && tareLbs === read.tareLbs;
  return printed && isSameLoad && !overriddenBy && printed < (scaleBushels ?? 0) ? printed : undefined;
}

/** Net bushels: worked out live from the weights, until a printed or typed figure stands in for them. */
export function BushelsField({ look }: { look: FieldLook }): ReactElement {
  const { ticket, figured } = useOpenTicket();
  const { netBushels, scaleBushels, overriddenBy } = figured;
  const field = useBoundField<string | null>({ ...look, name: 'netBushels' });
  const [isFocused, setIsFocused] = useState(false);
  /** The scale bushels that the person last saw beside their own figure. */
  const [checkedAgainst, setCheckedAgainst] = useState(ticket.scaleBushels);

  const worked = netBushels === null ? '' : formatTwoDecimals(netBushels);
  const isTyped = field.value !== null && (field.value !== '' || isFocused);
  const override = describeOverride(figured);
  const printed = unusedPrinted(ticket, figured);
  const isStale = overriddenBy === 'person' && scaleBushels !== checkedAgainst;

  function type(text: string): void {
    setCheckedAgainst(scaleBushels);
    field.onChange(text);
  }

  return (
    <>
      <Input
        {...look}
        {...field}
        highlighted={look.highlighted || isStale}
        hint={workingOf(figured)}
        value={isTyped ? (field.value ?? '') : worked}
        placeholder={worked}
        suffix="bu"
        onChange={type}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur?.();
        }}
        input={{
          inputMode: 'decimal',
          selectTextOnFocus: true,
          style: LARGE,
          onFocus: () => setIsFocused(true),
        }}
      />
      {override && (
        <Notice
          tone={isStale ? 'warning' : 'neutral'}
          title={override}
          message={
            isStale
              ? 'The weights or crop changed after this figure was typed. Check it against the ticket.'
              : 'The second figure is the one that counts.'
          }
        >
          <Button label="Use scale bushels" size="small" onPress={() => field.onChange('')} />
        </Notice>
      )}
      {printed && (
        <Button
          label={`Use the printed ${formatTwoDecimals(printed)} bu`}
          size="small"
          onPress={() => type(formatTwoDecimals(printed))}
        />
      )}
    </>
  );
}
