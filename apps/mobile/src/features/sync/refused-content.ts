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
  'ticket.changePhoto': 'Changing a ticket’s photo',
  'ticket.intoBin': 'Logging a ticket into a bin',
  'ticket.void': 'Voiding a ticket',
  'ticket.unvoid': 'Bringing back a ticket',
  'ticket.delete': 'Deleting a ticket',
  'ticket.dismissFlags': 'Clearing a ticket’s flag',
  'import.record': 'Keeping an import’s list',
  'import.forget': 'Undoing an import',
  'lesson.save': 'Learning a buyer’s ticket',
  'bin.save': 'Saving a bin',
  'bin.delete': 'Deleting a bin',
  'bin.dismissFlags': 'Clearing a bin’s flag',
  'bin.move': 'A bin movement',
  'movement.void': 'Voiding a bin movement',
  'contract.save': 'Saving a contract',
  'contract.price': 'Pricing a contract',
  'contract.delete': 'Deleting a contract',
  'contract.dismissFlags': 'Clearing a contract’s flag',
  'stored.sell': 'Selling grain at the elevator',
  'payment.record': 'Recording a payment',
  'payment.correct': 'Correcting a payment',
  'payment.void': 'Voiding a payment',
  'payment.dismissFlags': 'Clearing a payment’s flag',
  'settlement.record': 'Recording a settlement',
  'check.record': 'Recording a check',
  'check.correct': 'Correcting a check',
  'check.void': 'Voiding a check',
  'check.attachPhoto': 'Adding a check’s photo',
  'check.dismissFlags': 'Clearing a check’s flag',
  'contract.roll': 'Rolling a contract',
  'contract.undoPricing': 'Undoing a pricing or a roll',
  'lot.correct': 'Changing a sale of stored grain',
  'lot.undo': 'Undoing a sale of stored grain',
  'lot.dismissFlags': 'Clearing a sale’s flag',
  'sale.correct': 'Pricing a spot load',
  'sale.writeOff': 'Writing off a balance',
  'buyer.save': 'Saving a buyer',
  'buyer.merge': 'Merging buyers',
  'buyer.delete': 'Deleting a buyer',
  'buyer.dismissFlags': 'Clearing a buyer’s flag',
  'crop.save': 'Saving a crop',
  'crop.merge': 'Merging crops',
  'crop.setBase': 'Changing a base moisture',
  'crop.dismissFlags': 'Clearing a crop’s flag',
  'field.save': 'Saving a field',
  'field.merge': 'Merging fields',
  'field.dismissFlags': 'Clearing a field’s flag',
  'owner.save': 'Saving an owner',
  'owner.dismissFlags': 'Clearing an owner’s flag',
  'planting.save': 'Saving a planting',
  'planting.copyForward': 'Copying last year’s plantings',
  'planting.delete': 'Deleting a planting',
  'planting.dismissFlags': 'Clearing a planting’s flag',
  'books.save': 'Closing the books',
  'lateChange.dismissFlags': 'Accepting a change to a past year',
  'terms.save': 'Saving a buyer’s terms',
  'terms.delete': 'Deleting a buyer’s terms',
  'terms.dismissFlags': 'Clearing a flag on a buyer’s terms',
  'member.update': 'Changing a member',
  'member.remove': 'Removing a member',
  'member.confirm': 'Confirming a member',
};

export interface RefusedContent {
  action: string;
  /** The record's own name or number. */
  subject?: string;
  href?: string;
  /** Its record has been deleted, so trying again cannot work. */
  isDeleted: boolean;
  /** What would save a deleted ticket again, with this change. */
  saveAgain?: Command;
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

/** An edit that gives its ticket's status asks for the ticket itself, as its person saw it. */
function asWholeTicket(command: Command): Command | undefined {
  if (command.name !== 'ticket.save') return undefined;
  const changes = { status: String(command.seen?.status), ...command.input.changes };
  return { ...command, input: { ...command.input, changes } };
}

export async function describeRefused(farm: FarmReader, command: Command): Promise<RefusedContent> {
  const { name, input, seen } = command;
  const definition = definitionOf(name);
  const parsed = definition?.input.safeParse(input).data;
  const table = definition?.table;
  const row: Fields | undefined = table && (await farm.get(table, input.id));
  const lines = parsed
    ? (await describeChanges(farm, {}, fieldsOf(parsed))).map(({ label, to }) => ({ label, value: to }))
    : Object.entries(fieldsOf(input)).map(([label, value]) => ({ label, value: JSON.stringify(value) }));
  const hasScreen = row && (table === 'tickets' || table === 'contracts' || table === 'bins');
  const known = row ?? seen;
  const isDeleted = !row && seen !== undefined;
  return {
    action: ACTIONS[name],
    subject: (known?.ticketNo ?? known?.contractNo ?? known?.name ?? known?.displayName) as
      string | undefined,
    href: hasScreen ? `/${table}/${input.id}` : undefined,
    isDeleted,
    saveAgain: isDeleted ? asWholeTicket(command) : undefined,
    lines,
  };
}
