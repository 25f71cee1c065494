import type { Figure } from './tokens';

/** A way to read a figure. `fit` is 1 if it is printed as expected, and less if a mark had to be supposed. */
export interface Amount {
  value: number;
  fit: number;
}

export type Range = readonly [least: number, most: number];

/** From a pickup with a seed tender to a Michigan train. */
const WEIGHT: Range = [300, 200_000];
const BUSHELS: Range = [0, 6000];

export const GRADES = {
  moisture: [5, 40],
  testWeight: [24, 70],
  dockage: [0, 20],
  foreignMaterial: [0, 30],
} as const satisfies Record<string, Range>;
export type Grade = keyof typeof GRADES;

function within([least, most]: Range, value: number, fit: number): Amount | null {
  return value >= least && value <= most ? { value, fit } : null;
}

export function digitsOf(figure: Figure): string {
  return figure.text.replace(/\D/g, '');
}

/** Whole pounds, or kilograms: 41.250 tonnes has the same digits. A comma is often read as a point. */
export function asWeight(figure: Figure): Amount | null {
  const { text, unit, form } = figure;
  if (form !== 'number' || (unit && unit !== 'lb' && unit !== 'kg' && unit !== 't')) return null;
  if (unit === 't' && /^\d\d?\.\d\d?$/.test(text)) return within(WEIGHT, Math.round(Number(text) * 1000), 1);
  const whole = /^(\d+|\d{1,3}[,. ]+\d{3})(?:\.00?)?$/.exec(text)?.[1];
  if (!whole) return null;
  const usual = !figure.prefix && !whole.startsWith('0') && !/^\d{3}\.0/.test(text);
  return within(WEIGHT, Number(whole.replace(/\D/g, '')), usual ? 1 : 0.2);
}

export function asBushels(figure: Figure): Amount | null {
  const { text, unit, form } = figure;
  if (form !== 'number' || (unit && unit !== 'bu') || text.includes('-')) return null;
  const [, whole, decimals] = /^(\d[,.]\d{3}|\d*)(?:[ .,:]+(\d{1,4}))?$/.exec(text) ?? [];
  if (whole === undefined) return null;
  const value = Number(`${whole.replace(/\D/g, '')}.${decimals ?? 0}`);
  if (decimals) return within(BUSHELS, value, 1);
  return within(BUSHELS, value, 0.7) ?? within(BUSHELS, value / 100, 0.6);
}

export function asGrade(figure: Figure, grade: Grade): Amount | null {
  const { text, unit, form } = figure;
  if (form === 'date' || form === 'phone' || figure.prefix) return null;
  if (unit && !(grade === 'testWeight' ? unit.startsWith('lb') : unit === '%')) return null;
  const range = GRADES[grade];
  const [, whole, decimals] = /^(\d*)(?:[ .,:-]+(\d{1,3}))?$/.exec(text) ?? [];
  if (whole === undefined) return null;
  if (decimals) {
    // A point may be read as a colon, but 15:20 is far more often the time. A third decimal is a misread % sign.
    const fit = form === 'time' ? 0.03 : decimals.length === 3 ? 0.7 : 1;
    const value = Number(`${whole}.${decimals.slice(0, 2)}`);
    // The side of a box is read as a 1 before the figure.
    return (
      within(range, value, fit) ??
      (range[0] > 0 && /^1\d\d\.\d$/.test(text) ? within(range, Number(text.slice(1)), 0.6) : null)
    );
  }
  const value = Number(whole);
  const pointLost = whole.length > 1 && (whole.startsWith('0') || value > range[1]);
  if (!pointLost) return within(range, value, value === 0 || grade === 'testWeight' ? 0.9 : 0.7);
  const digitsBefore = range[0] > 0 ? 2 : 1;
  const restored = Number(`${whole.slice(0, digitsBefore)}.${whole.slice(digitsBefore)}`);
  return whole.length <= digitsBefore + 2
    ? within(range, restored, range[0] > 0 && whole.length > 2 ? 0.85 : 0.6)
    : null;
}

/** How much a figure looks like a ticket's or a contract's number. */
export function fitAsSerial(figure: Figure): number {
  if (figure.form !== 'number' || figure.unit) return 0;
  if (!/^[\d-]+$/.test(figure.text)) return 0.03;
  return [0.02, 0.05, 0.4][figure.text.length - 1] ?? 1;
}
