import type { z } from 'zod';
import type { Context, Work } from '../kernel/command';
import type { Change, FarmReader } from '../kernel/farm-reader';
import {
  blocked,
  forbidden,
  invalid,
  invalidField,
  isRefused,
  type Outcome,
  type Problem,
} from '../kernel/outcome';
import { may } from '../kernel/permission';
import { remembering } from '../kernel/remembering';
import { StagedFarm, TooManyChanges } from '../kernel/staged-farm';
import { resum, totalsMovedBy } from '../money/totals';
import type { Member } from '../team/records';
import { guardPast } from './closed-books/guard-past';
import { definitionOf, type UncheckedCommand } from './commands';
import { changedSince, flagConflicts } from './conflicts';
import { type HistoryEvent, historyOf } from './history';

const TOO_MANY_CHANGES =
  'That changes too many records at once. Do it in smaller parts, or merge the one with fewer loads into the other';

export interface Posted {
  changes: Change[];
  history: HistoryEvent[];
}

/** Fields are named as a form names them, with no `changes.` in front. */
export function problemsOf({ issues }: z.ZodError): Problem[] {
  return issues.map(({ path, message }) => {
    const field = (path[0] === 'changes' ? path.slice(1) : path).join('.');
    return { field, message: message.startsWith('Invalid ') && field ? `${field}: ${message}` : message };
  });
}

/**
 * A batch of commands run against one farm. The device, the server and the importer all write through this.
 * Nothing touches the farm underneath: `finish` answers what to store.
 */
export class Posting {
  private readonly staged: StagedFarm;
  private readonly history: HistoryEvent[] = [];
  private readonly staleTotals = new Set<string>();

  /** `room` is how many rows its commands may change in all, which bounds its memory. */
  constructor(
    farm: FarmReader,
    private room: number = Infinity,
  ) {
    this.staged = new StagedFarm(remembering(farm));
  }

  /** The farm as the commands so far have left it. Contract, sale and elevator totals are current after `finish`. */
  get farm(): FarmReader {
    return this.staged;
  }

  /** Runs one command, wholly or not at all. Await it before running the next. */
  async run(command: UncheckedCommand, context: Context): Promise<Outcome> {
    const definition = definitionOf(command.name);
    if (!definition) return invalidField('name', 'There is no such command');
    if (!may(context.actor, definition.permission)) return forbidden();
    const parsed = definition.input.safeParse(command.input);
    if (!parsed.success) return invalid(problemsOf(parsed.error));

    if (!definition.defersTotals) await this.resumTotals();
    const farm = this.staged;
    const { seen, yielding, confirm = [] } = command;
    const before = (seen ?? yielding) && (await farm.get(definition.table, parsed.data.id));
    const changed = seen && before ? changedSince(definition, seen, before, context.actor) : [];
    const work: Work = { farm, confirmed: confirm, seen, changedSince: changed, ...context };
    let outcome: Outcome;
    farm.begin(this.room);
    try {
      outcome = await definition.run(work, parsed.data);
      if (!outcome.ok) return outcome;
      const aboutPast = await guardPast(work, outcome.id);
      if (isRefused(aboutPast)) return aboutPast;
      outcome.notices.push(...aboutPast);
      if (before) outcome.notices.push(...(await flagConflicts(work, definition, command, before)));
      this.keep(command.name, context);
    } catch (error) {
      if (!(error instanceof TooManyChanges)) throw error;
      return blocked('too_many_changes', TOO_MANY_CHANGES);
    } finally {
      farm.rollBack();
    }
    if (!definition.defersTotals) await this.resumTotals();
    return outcome;
  }

  /** Founding a farm, joining one and restoring one change the team, and only the server can vouch for them. */
  async setMember(
    member: Member,
    why: string,
    context: Pick<Context, 'actor' | 'now' | 'entry'>,
  ): Promise<void> {
    this.staged.begin();
    await this.staged.put('members', member);
    this.keep(why, context);
  }

  /** May be called again after more commands: it always answers everything since the posting began. */
  async finish(): Promise<Posted> {
    await this.resumTotals();
    return { changes: this.staged.changes(), history: this.history };
  }

  private keep(command: string, context: Pick<Context, 'actor' | 'now' | 'entry'>): void {
    const changes = this.staged.commit();
    this.room -= changes.length;
    for (const id of changes.flatMap(totalsMovedBy)) this.staleTotals.add(id);
    const authorship = { command, userId: context.actor.id, at: context.now, entry: context.entry };
    for (const event of historyOf(changes, authorship)) this.history.push(event);
  }

  private async resumTotals(): Promise<void> {
    for (const id of this.staleTotals) await resum(this.staged, id);
    this.staleTotals.clear();
  }
}
