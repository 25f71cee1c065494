import type { Ticket } from '@grain/ledger';
import { useEffect, useRef } from 'react';

/**
 * The ticket as the person has seen it. Someone else's edit shows in every field that they have not typed in.
 * Under their typing it is hidden, so for those fields the earlier value stays, and saving over it is flagged.
 */
export function useSeen(ticket: Ticket, figured: Ticket, typedNames: (keyof Ticket)[]): () => Ticket {
  const seen = useRef(ticket);
  useEffect(() => {
    // What was typed and then kept in the Draft hides nothing. `figured` does not hold the typed parts.
    const hidden = typedNames.filter((name) => name === 'allocations' || figured[name] !== ticket[name]);
    seen.current = { ...ticket, ...Object.fromEntries(hidden.map((name) => [name, seen.current[name]])) };
  });
  return () => seen.current;
}
