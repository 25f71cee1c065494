const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const FUTURES_CODES = 'fghjkmnquvxz';

const YEAR_FIRST = /^(\d{4})[-/](\d\d?)$/;
const SYMBOL = /^(?:z?[cswk]|[km]w?e?)?([fghjkmnquvxz]) ?(\d\d|\d{4})$/;
const MONTH_FIRST = /^([a-z]+|\d\d?)[-/., ]*'?(\d{4}|\d\d)$/;

/** 1 to 12, from three or more letters of a month's name in lower case. Otherwise 0. */
export function monthNumber(name: string): number {
  return name.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(name)) + 1;
}

export function fullYear(year: string): string {
  return year.length === 4 ? year : `${Number(year) < 70 ? 20 : 19}${year}`;
}

function monthOf(year: string, month: number): string | undefined {
  const written = `${fullYear(year)}-${String(month).padStart(2, '0')}`;
  return /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(written) ? written : undefined;
}

/** A futures month as people write it: `2026-12`, `Dec 26`, `12/2026` or `CZ26`. Undefined without a year. */
export function parseMonth(typed: string): string | undefined {
  const text = typed.trim().toLowerCase();
  const [, isoYear, isoMonth] = YEAR_FIRST.exec(text) ?? [];
  if (isoYear) return monthOf(isoYear, Number(isoMonth));
  const [, code, codeYear] = SYMBOL.exec(text) ?? [];
  if (code && codeYear) return monthOf(codeYear, FUTURES_CODES.indexOf(code) + 1);
  const [, name, year] = MONTH_FIRST.exec(text) ?? [];
  // Four digits alone are a year, not a month and a year.
  return name && year && !/^\d{4}$/.test(text) ? monthOf(year, Number(name) || monthNumber(name)) : undefined;
}
