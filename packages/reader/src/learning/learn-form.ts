import { type Form, READ_FIELDS } from '@grain/ledger';
import { readPicture } from '../read-picture';
import type { FarmHints, TicketFields } from '../reading';
import type { Picture } from '../text/picture';
import { LESSONS_USED } from './know-form';
import { readWithMemory } from './read-with-memory';
import { areSame } from './second-opinion';
import { teach } from './teach';

/** Whether enough tickets have taught this form, and they read this one just as it was saved. */
async function isKnownWell(picture: Picture, saved: TicketFields, hints: FarmHints): Promise<boolean> {
  const taught = hints.saved?.filter(({ form, buyer }) => form && buyer === saved.buyer) ?? [];
  if (taught.length < LESSONS_USED) return false;
  const { ticket, lessons, fromSight } = await readWithMemory(picture, undefined, hints);
  const isAsSaved = READ_FIELDS.every((field) => {
    const [read, value] = [ticket.findings[field]?.value ?? null, saved[field]];
    // A saved ticket has bushels, and often a contract, whether or not its paper prints them.
    if (read === null) return value === null || field === 'netBushels' || field === 'contractNo';
    return value !== null && areSame(read, value) && !fromSight.includes(field);
  });
  return lessons >= LESSONS_USED && isAsSaved;
}

/** Null if there is nothing new to learn, so that a season of tickets adds next to nothing to what is synced. */
export async function learnForm(
  picture: Picture,
  saved: TicketFields,
  hints: FarmHints,
): Promise<Form | null> {
  if (await isKnownWell(picture, saved, hints)) return null;
  // Read with no knowledge of the farm, so that where it agrees with the person, it is a second witness.
  const attempt = await readPicture(picture, undefined, { otherCrops: hints.otherCrops }, true);
  return teach(attempt, saved, hints);
}
