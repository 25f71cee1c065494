/** What must hold of a ticket that several people worked on, judged from what each saw and typed. */
import assert from 'node:assert/strict';
import type { Flag, Ticket, TicketInput } from '@grain/ledger';
import type { Records } from './audit';

export interface MadeEdit {
  /** What the person typed. */
  changes: TicketInput;
  /** What their screen showed. */
  saw: Ticket | undefined;
}

interface Story {
  /** Those that the server took, in order of arrival. */
  edits: MadeEdit[];
  /** The ticket as each person who voided it saw it. */
  thrownOutAs: Ticket[];
  /** Every flag that it ever had. */
  flags: Flag[];
}

/** No rule but a person's edit ever changes these. A field is also a default, which a review fills in. */
const WATCHED = ['note', 'truck', 'fieldId'] as const;

type Watched = (typeof WATCHED)[number];

function wordFor(records: Records, value: unknown): unknown {
  const field = records.fields.find(({ id }) => id === value);
  return field?.aliasOf ? wordFor(records, field.aliasOf) : (field?.name ?? value ?? null);
}

function typedIn(name: Watched, records: Records, edits: MadeEdit[]) {
  return edits.flatMap(({ changes, saw }) =>
    changes[name] === undefined
      ? []
      : [{ value: wordFor(records, changes[name]), over: wordFor(records, saw?.[name]) }],
  );
}

/** A field holds what the last person to touch it typed, whatever anyone saved after them. */
export function checkLastEditsWon(ticket: Ticket, records: Records, edits: MadeEdit[]) {
  for (const name of WATCHED) {
    const typed = typedIn(name, records, edits).map(({ value }) => value);
    if (typed.length === 0 && name === 'fieldId') continue;
    const stands = wordFor(records, ticket[name]);
    const fault = typed.includes(stands) ? 'did not win' : 'was undone by someone who did not touch it';
    assert.equal(stands, typed.at(-1) ?? null, `the last edit of ${name} on ticket ${ticket.id} ${fault}`);
  }
}

/** What someone typed still stands, or was replaced by a person who saw it, or is named in a flag. */
export function checkLossesFlagged(ticket: Ticket, records: Records, { edits, thrownOutAs, flags }: Story) {
  for (const name of WATCHED) {
    const typed = typedIn(name, records, edits);
    for (const { value } of typed) {
      const stands = value === wordFor(records, ticket[name]);
      const wasCorrected = typed.some(({ over }) => over === value);
      const isFlagged = flags.some(({ message }) => message.includes(`in place of ${String(value)}`));
      assert(
        stands || wasCorrected || isFlagged,
        `${value} on ticket ${ticket.id} lost, and was not flagged`,
      );
    }
  }

  if (ticket.status !== 'void' || thrownOutAs.some(({ note }) => note === ticket.note)) return;
  assert(
    flags.some(({ code }) => code.includes('void')),
    `ticket ${ticket.id} was saved and voided by people who did not know of each other, and was not flagged`,
  );
}
