import { definitionOf, type Command } from '@grain/ledger';

function unpriced<Priced extends { unitPrice?: unknown }>({
  unitPrice: _,
  ...rest
}: Priced): Omit<Priced, 'unitPrice'> {
  return rest;
}

/** What a person without finance may keep of a command that they once sent: a ticket less its price, and no contract or payment. */
export function withoutMoney(command: Command): Command | undefined {
  if (definitionOf(command.name)?.permission !== 'member') return undefined;
  if (command.name !== 'ticket.save') return command;
  const changes = unpriced(command.input.changes);
  if (changes.allocations) changes.allocations = changes.allocations.map(unpriced);
  return { ...command, input: { ...command.input, changes } };
}
