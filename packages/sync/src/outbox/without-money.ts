import { definitionOf, project, type Command } from '@grain/ledger';
import type { Entry } from './entry';

const DRIVER = { role: 'employee', canFinance: false, status: 'active' } as const;

function differ(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) !== JSON.stringify(b);
}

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

export function holdsMoney({ command }: Entry): boolean {
  return differ(command, withoutMoney(command));
}

/** Whether the rows that the command left behind have anything in them that a driver may not see. */
export function showsMoney({ effects = [] }: Entry): boolean {
  return effects.some(({ table, after }) => after && differ(after, project(table, after, DRIVER)));
}
