import { SheetError } from '../files/sheet';
import { quoted } from './field';
import type { Table } from './find-table';
import { wordsOf } from './headings';

const MOST_LISTED = 12;

export function listed(words: string[]): string {
  const rest = words.length - MOST_LISTED;
  return words.slice(0, MOST_LISTED).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

/** Refuses a table that has no column from one of the groups. */
export function requireColumns(
  { fields, matches, headings, header }: Table,
  groups: readonly (readonly string[])[],
): void {
  const lacking = groups.filter((group) => group.every((field) => matches[field] === undefined));
  if (lacking.length === 0) return;
  const wanted = lacking.map((group) =>
    group.map((field) => fields[field]?.label.toLowerCase()).join(' or '),
  );
  const found = listed(headings.filter(Boolean).map(quoted));
  throw new SheetError(
    `No column was found for the ${wanted.join(', nor for the ')}. The headings, in row ${header.number}, are ${found}.`,
  );
}

/** What a person should know about how the table was picked out. */
export function tableNotes({ tab, similarTabs, headings, matches }: Table): string[] {
  const keys = headings.map((heading) => wordsOf(heading).join(' '));
  const repeated = Object.values(matches).filter(
    (at = -1) => keys[at] && keys.indexOf(keys[at]) !== keys.lastIndexOf(keys[at]),
  );
  return [
    ...(similarTabs.length > 0
      ? [`Only the tab ${quoted(tab)} was read, not ${listed(similarTabs.map(quoted))}.`]
      : []),
    ...repeated.map(
      (at = 0) => `Two columns are headed ${quoted(headings[at] ?? '')}. Column ${at + 1} was read.`,
    ),
  ];
}
