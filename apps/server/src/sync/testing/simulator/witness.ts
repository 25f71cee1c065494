import assert from 'node:assert/strict';
import type { Command, Ticket, TicketInput } from '@grain/ledger';
import type { Answer, Push, RefusedWrite } from '@grain/sync';
import type { Records } from './audit';
import { checkLastEditsWon, checkLossesFlagged, type MadeEdit } from './edits';
import type { Person, Stage } from './stage';

interface Edit extends MadeEdit {
  ticketId: string;
  /** Its place in the order of arrival, or null while the server has not taken it. */
  turn: [version: number, submitted: number] | null;
  submitted: number;
}

/** The note that marks each edit of a ticket. No two are alike. */
function noteOf({ name, input }: { name: string; input?: unknown }) {
  return name === 'ticket.save' ? (input as { changes: { note?: string } }).changes.note : undefined;
}

/** Remembers what people saw saved and what crossed the wire, and holds the final records to it. */
export class Witness {
  private readonly saved: { person: Person; command: Command }[] = [];
  private readonly edits = new Map<string, Edit>();
  private readonly deleted = new Set<string>();
  /** Each ticket as someone saw it when they voided or deleted it. */
  private readonly thrownOut: Ticket[] = [];
  /** Every picture that a ticket's photo may rightly end as. */
  readonly photos = new Map<string, string[]>();
  /** People whose devices had to drop the money that they had sent. */
  readonly lostMoney = new Set<Person>();
  /** That release flags no conflict, so these are held only to the last edit winning. */
  readonly savedByFirstRelease = new Set<string>();
  wasRestored = false;

  constructor(private readonly stage: Stage) {}

  /** Before the submit, since a power cut may leave it stored without the person having seen that. */
  tried(command: Command, saw: Ticket | undefined) {
    const note = noteOf(command);
    const { id: ticketId, changes } = command.input as { id: string; changes: TicketInput };
    if (note) this.edits.set(note, { ticketId, changes, saw, turn: null, submitted: this.edits.size });
    if (saw && /void|delete|intoBin/.test(command.name)) this.thrownOut.push(saw);
    if (command.name === 'ticket.delete') this.deleted.add(command.input.id);
  }

  sawSaved(person: Person, command: Command) {
    this.saved.push({ person, command });
  }

  pushed({ commands }: Push, { receipts = [] }: Answer, versionBefore: number) {
    for (const command of commands) {
      const edit = this.edits.get(noteOf(command) ?? '');
      const receipt = receipts.find(({ id }) => id === command.id);
      if (!edit || !receipt || receipt.version <= versionBefore) continue;
      edit.turn = receipt.refusal ? null : [command.firstVersion ?? receipt.version, edit.submitted];
    }
  }

  async check(records: Records, refused: RefusedWrite[]) {
    const history = await this.ticketHistory();
    const notes = history.flatMap(({ after }) => after.note ?? []);
    assert.equal(new Set(notes).size, notes.length, 'an edit was applied twice');
    for (const { person, command } of this.saved) this.checkKept(records, refused, person, command);
    for (const ticket of records.tickets) {
      if (this.deleted.has(ticket.id)) continue;
      const taken = [...this.edits].filter(([, edit]) => edit.ticketId === ticket.id && edit.turn);
      taken.sort(([, a], [, b]) => a.turn![0] - b.turn![0] || a.turn![1] - b.turn![1]);
      const edits = taken.map(([, edit]) => edit);
      checkLastEditsWon(ticket, records, edits);
      if (!this.savedByFirstRelease.has(ticket.id))
        checkLossesFlagged(ticket, records, {
          edits,
          thrownOutAs: this.thrownOut.filter(({ id }) => id === ticket.id),
          flags: history.flatMap(({ recordId, after }) => (recordId === ticket.id && after.flags) || []),
        });

      const labels = this.photos.get(ticket.id);
      const photo = this.stage.state.photos.get(`farms/${this.stage.farmId}/tickets/${ticket.id}.jpg`);
      assert(!labels || labels.some((label) => photo?.includes(label)), `ticket ${ticket.id} lost its photo`);
    }
  }

  private async ticketHistory() {
    const history = await this.stage.database.read
      .selectFrom('history')
      .select(['recordId', 'after'])
      .where('table', '=', 'tickets')
      .execute();
    return history.map(({ recordId, after }) => ({ recordId, after: JSON.parse(after) as Partial<Ticket> }));
  }

  /** A record that someone saw saved is on the server under their name, or waits whole in Needs attention. */
  private checkKept(records: Records, refused: RefusedWrite[], person: Person, { name, input }: Command) {
    const isNewTicket = name === 'ticket.save' && input.isNew && !this.deleted.has(input.id);
    const isCheck = ['payment.record', 'settlement.record', 'check.record'].includes(name);
    const rows = isNewTicket
      ? records.tickets
      : isCheck
        ? records.checks
        : name === 'bin.move'
          ? records.movements
          : null;
    if (!rows) return;
    const row = rows.find(({ id }) => id === input.id || id === `${input.id}:1`);
    const refusal = refused.find(
      ({ command }) =>
        command.name === name &&
        command.input.id === input.id &&
        !('isNew' in command.input && !command.input.isNew),
    );
    if (row) {
      const wasBroughtBack = isNewTicket && refusal !== undefined;
      assert(
        wasBroughtBack || row.createdBy === this.stage.ids[person],
        `${name} ${input.id} went out as someone else`,
      );
    } else if (refusal) {
      assert(name === 'bin.move' || refusal.code === 'forbidden', `${name} was refused: ${refusal.message}`);
    } else {
      assert(isCheck && this.wasRestored && this.lostMoney.has(person), `${name} ${input.id} vanished`);
    }
  }
}
