import { formatTwoDecimals, type Ticket } from '@grain/ledger';

/** "983.57 scale, 935.38 after shrink", where a ticket has both figures. */
export function describeOverride({ overriddenBy, scaleBushels, netBushels }: Ticket): string | undefined {
  if (!overriddenBy || scaleBushels === null || netBushels === null) return undefined;
  const how = netBushels < scaleBushels ? 'after shrink' : 'as typed';
  return `${formatTwoDecimals(scaleBushels)} scale, ${formatTwoDecimals(netBushels)} ${how}`;
}
