import { type Doubt, formatNumber, formatTwoDecimals, isSameBushels, type Ticket } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { Button, Input, Notice, Stack } from '@/ui';
import { useBoundField } from '@/ui/fields/use-bound-field';
import { textStyles } from '@/ui/text';

import { describeOverride } from '../describe-override';
import { useOpenDoubts } from './use-doubts';
import type { Look } from './use-looks';
import { useOpenTicket } from './use-ticket-form';

const LARGE = { fontFamily: textStyles.figure.fontFamily, fontSize: textStyles.figure.fontSize };

const WHY_DOUBTED: Partial<Record<Doubt['reason'], string>> = {
  unread:
    'No bushels were read, so this is the figure before shrink. If the ticket prints its own, type them.',
  outdated:
    'The net weight or the crop is no longer as it was read, so this was worked out again, with no shrink.',
};

function workingOf({ netLbs, standardLbsPerBu, overriddenBy }: Ticket): string | undefined {
  if (overriddenBy) return undefined;
  if (netLbs === null) return 'Worked out from the weights. Type it if the ticket prints its own.';
  if (standardLbsPerBu === null) return 'Choose the crop to work it out.';
  return `${formatNumber(netLbs)} lbs ÷ ${formatNumber(standardLbsPerBu)} lbs a bushel`;
}

/** The bushels that the ticket prints, while the scale's stand in their place. */
function unusedPrinted({ aiFields }: Ticket, { overriddenBy, scaleBushels }: Ticket): number | undefined {
  const printed = aiFields.netBushels?.value;
  return typeof printed === 'number' && !overriddenBy && !isSameBushels(printed, scaleBushels)
    ? printed
    : undefined;
}

/** Net bushels: worked out live from the weights, until a printed or typed figure stands in for them. */
export function BushelsField({ look }: { look: Look }): ReactElement {
  const { ticket, figured } = useOpenTicket();
  const { netBushels, scaleBushels, overriddenBy } = figured;
  const field = useBoundField<string | null>(look);
  const doubt = useOpenDoubts().doubts.netBushels;
  const [isFocused, setIsFocused] = useState(false);
  /** The scale bushels that the person last saw beside their own figure. */
  const [checked, setChecked] = useState({ typed: field.value, against: ticket.scaleBushels });
  if (checked.typed !== field.value) setChecked({ typed: field.value, against: scaleBushels });

  const worked = netBushels === null ? '' : formatTwoDecimals(netBushels);
  const isTyped = field.value !== null && (field.value !== '' || isFocused);
  const override = describeOverride(figured);
  const printed = unusedPrinted(ticket, figured);
  const isStale = overriddenBy === 'person' && scaleBushels !== checked.against;

  return (
    <Stack gap="sm">
      <Input
        {...look}
        {...field}
        highlighted={look.highlighted || isStale}
        hint={look.hint ?? (doubt && WHY_DOUBTED[doubt.reason]) ?? workingOf(figured)}
        value={isTyped ? (field.value ?? '') : worked}
        placeholder={worked}
        suffix="bu"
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
          onPress={() => field.onChange(formatTwoDecimals(printed))}
        />
      )}
    </Stack>
  );
}
