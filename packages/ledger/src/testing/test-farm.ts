import type { Command, CommandInput } from '../catalog/commands';
import type { HistoryEvent } from '../catalog/history';
import { Posting } from '../catalog/posting';
import { MemoryFarm } from '../catalog/tables';
import { type Context, entryOf } from '../kernel/command';
import type { Done, Outcome } from '../kernel/outcome';
import type { Row, TableName } from '../kernel/tables';
import { newMember } from '../team/commands';
import type { Member } from '../team/records';
import type { TicketInput } from '../tickets/changes';

const JOINED = '2025-01-01T00:00:00.000Z';
const person = (id: string) => ({ id, displayName: id, email: `${id}@example.com` });

export const OWNER: Member = newMember(person('owner'), 'owner', JOINED);
export const DRIVER: Member = newMember(person('driver'), 'employee', JOINED);
export const BOOKKEEPER: Member = {
  ...newMember(person('bookkeeper'), 'employee', JOINED),
  canFinance: true,
};

export type How = Partial<Context> & { confirm?: string[]; asksAboutSlips?: boolean };

/** Tests date records as they like and size a load by its bushels alone, so these pass unless a test is about them. */
const SLIPS = ['future_day', 'early_check', 'unlikely_figure'];

/** A farm in memory that runs real commands, one version each. */
export class TestFarm extends MemoryFarm {
  readonly history: HistoryEvent[] = [];
  private version = 0;

  constructor() {
    super();
    this.load('members', [OWNER, DRIVER, BOOKKEEPER]);
  }

  async run(
    command: Command,
    { confirm = [...(command.confirm ?? [])], asksAboutSlips, ...context }: How = {},
  ): Promise<Outcome> {
    const posting = new Posting(this);
    const outcome = await posting.run(
      { ...command, confirm: asksAboutSlips ? confirm : [...confirm, ...SLIPS] },
      {
        actor: OWNER,
        arrival: 'asked',
        now: '2026-10-12T15:00:00.000Z',
        today: '2026-10-12',
        entry: entryOf(++this.version, 0),
        ...context,
      },
    );
    const { changes, history } = await posting.finish();
    this.apply(changes);
    this.history.push(...history);
    return outcome;
  }

  /** Runs a command that is expected to go through. */
  async must(command: Command, how?: How): Promise<Done> {
    const outcome = await this.run(command, how);
    if (!outcome.ok) throw new Error(`${command.name} was refused: ${outcome.refusal.message}`);
    return outcome;
  }

  row<T extends TableName>(table: T, id: string): Row<T> {
    const row = this.rows(table).get(id);
    if (!row) throw new Error(`${table} has no ${id}`);
    return row;
  }
}

export function addBuyer(id: string, name = id): Command {
  return { name: 'buyer.save', input: { id, isNew: true, changes: { name } } };
}

export function addBin(id: string, capacityBu: number, name = id): Command {
  return { name: 'bin.save', input: { id, isNew: true, changes: { name, capacityBu } } };
}

/** 5,000 bu of corn for `coop` at $4.50, in October 2026. */
export function addContract(id: string, changes: CommandInput<'contract.save'>['changes'] = {}): Command {
  const terms = {
    contractNo: id,
    buyerId: 'coop',
    crop: 'corn',
    type: 'forward',
    bushels: 5000,
    pricePerBu: 4.5,
  };
  const window = { startDate: '2026-10-01', endDate: '2026-10-31' };
  return { name: 'contract.save', input: { id, isNew: true, changes: { ...terms, ...window, ...changes } } };
}

/** For corn to `coop` from September 2026: base 15, shrink 1.4%, drying 4¢ on wet bushels and checkoff 1¢. */
export function addTerms(id: string, changes: CommandInput<'terms.save'>['changes'] = {}): Command {
  const whose = { buyerId: 'coop', crop: 'corn', from: '2026-09-01' };
  const usual = { baseMoisturePct: 15, shrinkPctPerPoint: 1.4, dryingPerPoint: 0.04, checkoffPerBu: 0.01 };
  return { name: 'terms.save', input: { id, isNew: true, changes: { ...whose, ...usual, ...changes } } };
}

/** A reviewed 500 bu load of corn to `coop`, numbered as its id. */
export function addTicket(id: string, changes: TicketInput = {}): Command {
  const load = { status: 'reviewed', ticketNo: id, date: '2026-10-12', buyerId: 'coop', crop: 'corn' };
  const weights = { grossLbs: 60_000, tareLbs: 32_000 };
  return { name: 'ticket.save', input: { id, isNew: true, changes: { ...load, ...weights, ...changes } } };
}

export function editTicket(id: string, changes: TicketInput): Command {
  return { name: 'ticket.save', input: { id, isNew: false, changes } };
}

export function voidTicket(id: string): Command {
  return { name: 'ticket.void', input: { id, reason: 'Entered twice' } };
}

export function move(id: string, movement: Omit<CommandInput<'bin.move'>, 'id'>): Command {
  return { name: 'bin.move', input: { id, date: '2026-10-12', ...movement } };
}

/** The buyer `coop`, and `bin`, named Bin 1, with 8,000 bu of corn in its 10,000. */
export async function farmWithCorn(): Promise<TestFarm> {
  const farm = new TestFarm();
  await farm.must(addBuyer('coop', 'Riverside Co-op'));
  await farm.must(addBin('bin', 10_000, 'Bin 1'));
  await farm.must(
    move('harvest', { binId: 'bin', type: 'in', crop: 'corn', bushels: 8000, date: '2026-10-01' }),
  );
  return farm;
}
