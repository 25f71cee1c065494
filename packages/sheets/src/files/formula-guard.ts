/** A spreadsheet would run CSV text that begins like a formula, so it is written after an apostrophe. */
export const NEEDS_GUARD = /^('*[=+\-@\t\r]|'+\d)/;

/** Undoes our guard, and the two ways that people keep leading zeros: `'00123` and `="00123"`. */
export function unguarded(text: string): string {
  if (text.startsWith("'")) return NEEDS_GUARD.test(text) ? text.slice(1) : text;
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
