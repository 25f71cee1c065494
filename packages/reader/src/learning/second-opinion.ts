/** Settles what a known form left open by a reading at first sight, which knows nothing of the form. */
import { HIGHLIGHT_BELOW, plainNumber, READ_FIELDS } from '@grain/ledger';
import type { FieldName } from '../reading';
import type { Choice } from './choice';
import type { KnownReading } from './known-form';
import { GRADES, OFTEN_BLANK } from './memory';
import { likeness, significant } from './words';

const IN_DOUBT = 0.6;
/** Below this, a value is no more than the least bad of many. */
const WORTHLESS = 0.02;
/** Above this, a field is merely highlighted: reading the whole page would take longer than checking it. */
const WORTH_ASKING = 0.5;
/** At first sight, a value less sure than this is a guess. */
const GUESS = 0.55;
/** What a value keeps of its confidence against first sight's. A person's word, though given once, counts for more. */
const STANDING = { unproven: 1.1, disputed: 0.8, changed: 0 };

/** Whether some place on the form was not read well, or may be the wrong one. */
export function isShaky({ fields, placed, missed }: KnownReading): boolean {
  const isOpen = READ_FIELDS.some(
    (name) => fields[name]?.doubt ?? (fields[name]?.confidence ?? 1) < WORTH_ASKING,
  );
  return isOpen || placed.length === 0 || missed.some((name) => placed.includes(name));
}

export function needsSecondOpinion(known: KnownReading): boolean {
  return isShaky(known) || known.missed.length > 0 || known.newFigures.length > 0;
}

export function areSame(a: string | number, b: string | number): boolean {
  return plainNumber(String(a)) === plainNumber(String(b));
}

/** Which of the two to believe, and how far. Where they differ and the form is not sure, the person decides. */
export function weigh(
  name: FieldName,
  { fields, placed, missed, newFigures }: KnownReading,
  seen: Choice<string | number> | null,
): { by: 'form' | 'sight'; confidence: number } | undefined {
  const known = fields[name];
  // Where the number is not in its learned place, first sight has most often found another.
  const most = name === 'ticketNo' && placed.length > 0 ? IN_DOUBT : 1;
  if (!known) {
    const digits = significant(String(seen?.value));
    const isNew =
      name === 'contractNo' && newFigures.some((figure) => likeness(significant(figure), digits) > 0.5);
    return seen && (isNew || missed.includes(name))
      ? { by: 'sight', confidence: Math.min(most, seen.confidence) }
      : undefined;
  }
  const { confidence, doubt } = known;
  // Little checks a grade or a tick, so once the page has been read, a different one at first sight counts against it.
  const isGainsaid =
    (GRADES.includes(name) || name === 'crop') &&
    !!seen &&
    seen.confidence > GUESS &&
    !areSame(known.value, seen.value);
  if (confidence >= HIGHLIGHT_BELOW && !doubt && !isGainsaid) return { by: 'form', confidence };
  if (!seen) {
    const isAbsent = OFTEN_BLANK.includes(name) && (doubt === 'changed' || confidence < 0.1);
    return isAbsent ? undefined : { by: 'form', confidence: Math.min(IN_DOUBT, confidence) };
  }
  // A doubt that comes from what the farm knows is not lifted by a reader that does not know it.
  const knowsMore = known.isOverruled || (name === 'ticketNo' && confidence < HIGHLIGHT_BELOW);
  // The form knows a number's letters better, so its digits are enough.
  const isSameNumber =
    name.endsWith('No') && significant(String(known.value)) === significant(String(seen.value));
  if (isSameNumber || areSame(known.value, seen.value)) {
    // However clear the print, a place that is in doubt is only as sure as first sight is of it.
    const byForm = doubt ? Math.min(IN_DOUBT, confidence) : confidence;
    const bySight = Math.min(seen.confidence, knowsMore ? IN_DOUBT : 1);
    return { by: 'form', confidence: Math.max(byForm, bySight) };
  }
  const standing = confidence * (doubt ? STANDING[doubt] : 1);
  if (seen.confidence <= Math.max(standing, GUESS))
    return { by: 'form', confidence: Math.min(IN_DOUBT, confidence) };
  return { by: 'sight', confidence: Math.min(seen.confidence, standing < WORTHLESS ? most : IN_DOUBT) };
}
