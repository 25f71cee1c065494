import {
  type Command,
  type CommandName,
  definitionOf,
  describeChanges,
  type FarmReader,
} from '@grain/ledger';

type Fields = Record<string, unknown>;

const ACTIONS: Record<CommandName, string> = {
  'ticket.save': 'Saving a ticket',
  'ticket.read': 'Reading a ticket',
  'ticket.void': 'Voiding a ticket',
  'ticket.delete': 'Deleting a ticket',
  'ticket.dismissFlags': 'Clearing a ticket’s flag',
  'bin.save': 'Saving a bin',
  'bin.delete': 'Deleting a bin',
  'bin.move': 'A bin movement',
  'movement.void': 'Voiding a bin movement',
  'contract.save': 'Saving a contract',
  'contract.price': 'Pricing a contract',
  'contract.delete': 'Deleting a contract',
  'stored.sell': 'Selling grain at the elevator',
  'payment.record': 'Recording a payment',
  'payment.correct': 'Correcting a payment',
  'payment.void': 'Voiding a payment',
  'payment.dismissFlags': 'Clearing a payment’s flag',
  'settlement.record': 'Recording a settlement',
  'settlement.attachPhoto': 'Adding a settlement’s photo',
  'buyer.save': 'Saving a buyer',
  'buyer.merge': 'Merging buyers',
  'buyer.delete': 'Deleting a buyer',
  'crop.save': 'Saving a crop',
  'field.save': 'Saving a field',
  'member.update': 'Changing a member',
  'member.remove': 'Removing a member',
  'member.confirm': 'Confirming a member',
};

export interface RefusedContent {
  action: string;
  /** The record's own name or number, if the farm has it. */
  subject?: string;
  href?: string;
  lines: { label: string; value: string }[];
}

/** A save keeps its fields under `changes`; other commands keep them at the top. */
export function fieldsOf(input: unknown): Fields {
  const { changes, ...top } = input as Fields;
  return { ...top, ...(changes as Fields | undefined) };
}

export function withFields(command: Command, fields: Fields): Command {
  const { changes, ...top } = command.input as { changes?: Fields };
  const inChanges = changes && { ...changes };
  const atTop: Fields = top;
  for (const [field, value] of Object.entries(fields))
    (inChanges && field in inChanges ? inChanges : atTop)[field] = value;
  return { ...command, input: { ...atTop, ...(inChanges && { changes: inChanges }) } } as Command;
}

export async function describeRefused(farm: FarmReader, { name, input }: Command): Promise<RefusedContent> {
  const definition = definitionOf(name);
  const parsed = definition?.input.safeParse(input).data;
  const table = definition?.table;
  const row: Fields | undefined = table && (await farm.get(table, input.id));
  const lines = parsed
    ? (await describeChanges(farm, {}, fieldsOf(parsed))).map(({ label, to }) => ({ label, value: to }))
    : Object.entries(fieldsOf(input)).map(([label, value]) => ({ label, value: JSON.stringify(value) }));
  const hasScreen = row && (table === 'tickets' || table === 'contracts' || table === 'bins');
  return {
    action: ACTIONS[name],
    subject: (row?.ticketNo ?? row?.contractNo ?? row?.name ?? row?.displayName) as string | undefined,
    href: hasScreen ? `/${table}/${input.id}` : undefined,
    lines,
  };
}
