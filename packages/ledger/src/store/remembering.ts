import type { FarmReader } from './farm-reader';

/** Asks an unchanging farm each question once, so that 500 loads from one bin cost one sum and not 500. */
export function remembering(farm: FarmReader): FarmReader {
  const answers = new Map<string, Promise<unknown>>();
  const once = <Answer>(question: string, ask: () => Promise<Answer>): Promise<Answer> => {
    let answer = answers.get(question);
    if (!answer) answers.set(question, (answer = ask()));
    return answer as Promise<Answer>;
  };
  return {
    get: (table, id) => once(`${table} ${id}`, () => farm.get(table, id)),
    range: (table, query) => once(JSON.stringify([table, query]), () => farm.range(table, query)),
    sum: (table, rows, field) =>
      once(JSON.stringify([table, rows, field]), () => farm.sum(table, rows, field)),
  };
}
