import { dequal } from 'dequal/lite';
import type { FarmReader, Selection } from './farm-reader';

/** The value that best tells one selection from the others, so that few are compared whole. */
function markOf({ after, from, to, key }: Omit<Selection, 'index'>): unknown {
  return after?.at(-1) ?? from ?? to ?? key?.[0];
}

/** Asks an unchanging farm each question once, so that 500 loads from one bin cost one sum and not 500. */
export function remembering(farm: FarmReader): FarmReader {
  const asked = new Map<unknown, { question: unknown[]; answer: Promise<unknown> }[]>();
  const once = <Answer>(mark: unknown, question: unknown[], ask: () => Promise<Answer>): Promise<Answer> => {
    let alike = asked.get(mark);
    if (!alike) asked.set(mark, (alike = []));
    let known = alike.find((earlier) => dequal(earlier.question, question));
    if (!known) alike.push((known = { question, answer: ask() }));
    return known.answer as Promise<Answer>;
  };
  return {
    tables: farm.tables,
    get: (table, id) => once(id, [table], () => farm.get(table, id)),
    range: (table, query) => once(markOf(query), [table, query], () => farm.range(table, query)),
    sum: (table, rows, field) => once(markOf(rows), [table, rows, field], () => farm.sum(table, rows, field)),
  };
}
