import type { Ticket } from './fields/find-fields';
import type { LabelKind } from './fields/labels';
import { tokensOf } from './fields/tokens';
import { median } from './text/geometry';
import type { Sheet } from './text/sheet';
import type { Strip } from './text/strips';

/** Labels that also start addresses and terms. */
const OF_NO_FIELD: LabelKind[] = [
  'otherNumber',
  'otherDate',
  'person',
  'crop',
  'filler',
  'number',
  'otherGrade',
];

function rowOf(strip: Strip): number {
  return strip.spine[strip.spine.length >> 1]!;
}

/** Terms and legal notices: lines as long as a sentence, in small type. No field is sought in them. */
export function prose(strips: readonly Strip[]): Strip[] {
  const usualHeight = median(strips.map((strip) => strip.height));
  return strips.filter(({ left, right, height }) => {
    const [length, size] = [(right - left) / height, height / usualHeight];
    return (
      size < 0.5 || (length > 15 && size < 0.75) || (length > 24 && size < 0.9) || (length > 36 && size < 1.1)
    );
  });
}

/**
 * The lines that can wait: long ones with a row to themselves, in type no larger than the rest.
 * Addresses and terms look like this, and take a third of the time.
 */
export function smallPrint(strips: readonly Strip[]): Strip[] {
  const usualHeight = median(strips.map((strip) => strip.height));
  return strips.filter((strip, index) => {
    const isAlone = strips.every(
      (other) =>
        Math.abs(rowOf(other) - rowOf(strip)) > 0.7 * strip.height ||
        (other.left < strip.right - strip.height && strip.left < other.right - strip.height),
    );
    return (
      index > 0 &&
      isAlone &&
      strip.right - strip.left > 5.5 * strip.height &&
      strip.height < 1.25 * usualHeight
    );
  });
}

function extentOf({ findings }: Ticket): [top: number, bottom: number] {
  const rows = Object.values({ ...findings, buyer: null }).flatMap(
    (finding) => finding?.places.map(({ y }) => y) ?? [],
  );
  return [Math.min(...rows), Math.max(...rows)];
}

/** Those nearest the fields found so far: more fields would start there. */
export function nextToFields(waiting: readonly Strip[], ticket: Ticket): Strip[] {
  const [top, bottom] = extentOf(ticket);
  const isProse = (strip: Strip): boolean =>
    strip.right - strip.left > 14 * strip.height && ticket.printedBushels !== null;
  const above = waiting.filter((strip) => rowOf(strip) < top).slice(-4);
  const below = waiting.filter((strip) => rowOf(strip) > bottom).slice(0, 3);
  return [...above, ...below.filter((strip) => !isProse(strip))];
}

/** Those that lie among the fields found so far, or could be part of the letterhead. */
export function amongFields(waiting: readonly Strip[], ticket: Ticket): Strip[] {
  const [top, bottom] = extentOf(ticket);
  const { buyer } = ticket.findings;
  const name = buyer && buyer.confidence > 0.7 ? buyer.places.at(-1) : undefined;
  return waiting.filter((strip) => {
    const y = rowOf(strip);
    if (y > top) return y < bottom;
    return (
      !name ||
      y < name.y ||
      (y < name.y + 1.6 * name.height &&
        strip.height > 0.85 * name.height &&
        strip.right - strip.left < 11 * strip.height)
    );
  });
}

/** Whether a line starts as a field does, with a label or a weight. Only that much of it is read. */
export async function startsAsField(sheet: Sheet, strip: Strip): Promise<boolean> {
  const start = await sheet.peekAt(strip);
  const tokens = tokensOf(start);
  return (
    /^\W*(NET|GR[OS]|TARE|SHRI|CONT|DOCK|MOIS|TEST|TICK|DATE|DELI|PAY|DRY|BU)/i.test(
      start.glyphs.map(({ char }) => char).join(''),
    ) ||
    tokens.some((token) =>
      token.type === 'label'
        ? !OF_NO_FIELD.includes(token.kind) && token.kind !== 'title'
        : token.type === 'figure' && (token.unit || token.form === 'date'),
    )
  );
}
