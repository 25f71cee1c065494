/** Which fields a heading could name, by its words alone. */
import type { Cell } from '../files/sheet';
import { type Field, type Fields, isFigure } from './field';
import { namesMoney, namesRate, wordsOf } from './headings';
import { unitOfWord } from './units';

export const VAGUE = 100;
export const LOOSE = 200;

/** A heading with one of these is about something else than its last word: "Shrink Bushels", "Payment Date". */
export const OTHER_MATTER =
  /^(shrink|dock|dockage|discount|remaining|balance|left|total|running|cumulative|ytd|due|paid|payment|check|settlement|settle|print|printed|base|dry|wet|drying|storage|freight|futures|basis|contract|start|end|year|acre|test|by|tare|gross|farm|driver|landlord|tenant|share|our|my|applied)$/;

/** A field that a heading names, and how well: 0 is best. */
export interface Naming {
  name: string;
  rank: number;
}

interface Known extends Naming {
  field: Field;
  /** A heading may also end with it, as "Elevator Ticket No" and "Avg Moisture" do. */
  mayEndOne: boolean;
}

function knownNames(fields: Fields): Map<string, Known[]> {
  const byKey = new Map<string, Known[]>();
  for (const [name, field] of Object.entries(fields)) {
    const add = (written: string, rank: number): void => {
      const known = { name, field, rank, mayEndOne: rank < VAGUE && written.length > 3 };
      for (const key of new Set([wordsOf(written).join(''), written.replaceAll(' ', '')]))
        byKey.set(key, [...(byKey.get(key) ?? []), known]);
    };
    field.names.forEach(add);
    field.vague?.names.forEach((written, at) => add(written, VAGUE + at));
  }
  return byKey;
}

/** The ways to read a heading, as its words and the kinds of field for which they count. */
function readingsOf(heading: string): [words: string[], suits: (kind: Field['kind']) => boolean][] {
  const all = wordsOf(heading);
  const bare = all.filter((word) => !unitOfWord(word, all));
  const unweighed = all.filter((word) => ['bu', 'lb', undefined].includes(unitOfWord(word, all)));
  const [isMoney, isRate] = [namesMoney(heading), namesRate(heading)];
  const isAllowed = (kind: Field['kind']): boolean =>
    kind === 'price' ||
    kind === 'dollars' ||
    !(isMoney || (isRate && (kind === 'bushels' || kind === 'pounds')));
  return [
    [all, isAllowed],
    [unweighed, (kind) => isFigure(kind) && isAllowed(kind)],
    [bare, (kind) => kind === 'price' || (kind === 'pounds' && isAllowed(kind) && !all.includes('bushels'))],
    [
      wordsOf(heading.replace(/\(.*/s, '')),
      (kind) => (!isFigure(kind) || (kind === 'percent' && isRate)) && isAllowed(kind),
    ],
    [isMoney && isRate ? [...bare, 'price'] : [], (kind) => kind === 'price'],
    [isMoney && !isRate && all.length > 0 ? [...all, 'amount'] : [], (kind) => kind === 'dollars'],
  ];
}

/** Remembers its answers, since a file's first rows repeat their words. */
export function columnNamer(fields: Fields): (heading: Cell) => Naming[] {
  const byKey = knownNames(fields);
  const knownWords = new Set(
    Object.values(fields).flatMap(({ names, vague }) => [...names, ...(vague?.names ?? [])].flatMap(wordsOf)),
  );
  const answers = new Map<string, Naming[]>();

  function namings(heading: string): Naming[] {
    const all = wordsOf(heading);
    if (!all.some((word) => knownWords.has(word) || byKey.has(word)) && !namesMoney(heading)) return [];
    const found: Naming[] = [];
    for (const [words, suits] of readingsOf(heading)) {
      for (let skipped = 0; skipped < Math.min(words.length, 3); skipped++) {
        if (OTHER_MATTER.test(words[skipped - 1] ?? '')) break;
        for (const { name, rank, field, mayEndOne } of byKey.get(words.slice(skipped).join('')) ?? []) {
          if (suits(field.kind) && (skipped === 0 || mayEndOne))
            found.push({ name, rank: skipped > 0 ? LOOSE + rank : rank });
        }
      }
    }
    return found;
  }

  return (heading) => {
    if (typeof heading === 'number' || !/\p{L}|#/u.test(heading)) return [];
    if (!answers.has(heading)) answers.set(heading, namings(heading));
    return answers.get(heading) ?? [];
  };
}
