/** Settles what a known form left open by a reading at first sight, which knows nothing of the form. */
import { HIGHLIGHT_BELOW, plainNumber, READ_FIELDS } from '@grain/ledger';
import type { Findings } from '../fields/find-fields';
import type { FieldName } from '../reading';
import type { KnownField, KnownReading } from './known-form';
import { likeness } from './words';

export const IN_DOUBT = 0.6;
/** Below this, a value is no more than the least bad of many. */
const WORTHLESS = 0.02;

type Seen = NonNullable<Findings[FieldName]>;

export function isSure(field: KnownField): boolean {
  return field.confidence >= HIGHLIGHT_BELOW && !field.isPlaceInDoubt;
}

export function needsSecondOpinion({ fields, missed, newFigures }: KnownReading): boolean {
  const isOpen = (field: KnownField | undefined): boolean =>
    !!field && (field.confidence < 0.5 || !!field.isPlaceInDoubt);
  return missed.length > 0 || newFigures.length > 0 || READ_FIELDS.some((name) => isOpen(fields[name]));
}

export function areSame(a: string | number, b: string | number): boolean {
  return plainNumber(String(a)) === plainNumber(String(b));
}

/** Which of the two to believe, and how far. Where they differ and the form is not sure, the person decides. */
export function weigh(
  name: FieldName,
  { fields, missed, newFigures }: KnownReading,
  seen: Seen | null,
): { by: 'form' | 'sight'; confidence: number } | undefined {
  const known = fields[name];
  if (!known) {
    const digits = String(seen?.value).replace(/\D/g, '');
    const isNew = name === 'contractNo' && newFigures.some((figure) => likeness(figure, digits) > 0.5);
    return seen && (isNew || missed.includes(name))
      ? { by: 'sight', confidence: seen.confidence }
      : undefined;
  }
  if (isSure(known)) return { by: 'form', confidence: known.confidence };
  if (!seen) return { by: 'form', confidence: Math.min(IN_DOUBT, known.confidence) };
  if (areSame(known.value, seen.value)) {
    return { by: 'form', confidence: Math.max(known.confidence, seen.confidence) };
  }
  const standing = known.confidence * (known.isPlaceInDoubt ? HIGHLIGHT_BELOW : 1);
  const confidence =
    known.confidence < WORTHLESS ? seen.confidence : Math.min(IN_DOUBT, Math.max(standing, seen.confidence));
  return { by: standing >= seen.confidence ? 'form' : 'sight', confidence };
}
