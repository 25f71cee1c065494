/** Ticket and contract numbers compare without regard to case, spaces or leading zeros. */
export function plainNumber(printed: string): string {
  return printed
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^0+(?=.)/, '');
}

function digitsOf(printed: string): string {
  return printed.replace(/\D/g, '').replace(/^0+/, '');
}

/** Digits come first, so that searching for 6339 finds A633971. `!` sorts an exact match ahead of longer numbers. */
export function numberKeyOf(ticketNo: string | null): string {
  return ticketNo === null ? '' : `${digitsOf(ticketNo)}!${plainNumber(ticketNo)}`;
}

/** The span of keys whose numbers begin as the typed one does. */
export function numberKeysStarting(typed: string): { from: string; to: string } {
  const from = digitsOf(typed) || `!${plainNumber(typed)}`;
  return { from, to: `${from}\uffff` };
}
