import { PLACE_WORDS, TRADE_WORDS } from './name-words';
import { lettersOf, slips, spell } from './spelling';

const KNOWN = new Map([...TRADE_WORDS, ...PLACE_WORDS].map((word) => [lettersOf(word), word]));
const SPELLINGS = [...KNOWN.keys()].filter((letters) => letters.length > 3).map(spell);
const TRADE = new Set(TRADE_WORDS.map(lettersOf));
const LONG_TRADE = new RegExp(
  `(${TRADE_WORDS.filter((word) => word.length > 4)
    .sort((a, b) => b.length - a.length)
    .join('|')}|LLC|&)`,
  'gi',
);
/** Endings that make one word of a name, as in Wheatfield and Tallgrass. */
const JOINS = /^(FIELD|LAND|WOOD|VIEW|TOWN|GRASS|STONE|PORT|BROOK|STAR|HILL|GROVE|BRIDGE)$/;
const STAYS_UPPER = /^([^AEIOUY]+|ADM|AGP|POET|USA|US|MFA)$/;

export function isTradeName(text: string): boolean {
  return (
    (text.search(LONG_TRADE) >= 0 && text !== '&') ||
    text.split(/[ .,]+/).some((word) => TRADE.has(lettersOf(word)))
  );
}

/** The known word that this is, give or take a look-alike letter or two. */
function knownWord(letters: string): string | undefined {
  const read = spell(letters);
  const allowed = letters.length > 7 ? 1.5 : 0.5;
  return (
    KNOWN.get(letters) ??
    KNOWN.get(
      SPELLINGS.find((known) => known.letters.length === letters.length && slips(read, known) <= allowed)
        ?.letters ?? '',
    )
  );
}

/** Letters as a run of known words, if they are one. */
function knownWords(letters: string): string[] | undefined {
  const whole = knownWord(letters);
  if (whole) return [whole];
  for (let cut = Math.min(12, letters.length - 2); cut >= 2; cut--) {
    const first =
      KNOWN.get(letters.slice(0, cut)) ?? (cut > 4 ? knownWord(letters.slice(0, cut)) : undefined);
    const rest = first && knownWords(letters.slice(cut));
    if (rest) return JOINS.test(rest[0]!) ? [first + rest[0], ...rest.slice(1)] : [first, ...rest];
  }
  return undefined;
}

export function isAllKnownWords(name: string): boolean {
  return name.split(' ').every((word) => word === '&' || knownWords(lettersOf(word)));
}

function titleCase(word: string): string {
  if (STAYS_UPPER.test(lettersOf(word)) && word !== 'St.') return word.toUpperCase();
  if (/^[A-Z][a-z]+(-?[A-Z][a-z]+)?\W*$/.test(word)) return word;
  return word.toLowerCase().replace(/^.|(?<=-|^mc).(?!p\W*$)/g, (letter) => letter.toUpperCase());
}

/** A letterhead as a farmer would write it: spaces put back, common words mended, capitals calmed. */
export function tidyName(printed: string): string {
  return (
    printed
      .replace(/(?<=[A-Za-z-])0|0(?=[A-Za-z])/g, 'O')
      .replace(/(?<=[A-Za-z]{2})5(?!\d)/g, 's')
      .replace(/[l1](?=nc\W*$)/, ' I')
      .replace(/(?<=[a-z])[1I](?=[a-z])/g, 'l')
      .replace(/(?<=[A-Z])1|(?<=[A-Z]{2})l|(?<=[A-Z])l(?=[A-Z]{2})/g, 'I')
      .replace(/(?<=[a-z]{3})(?=[A-Z][a-z])/g, ' ')
      .replace(LONG_TRADE, ' $1 ')
      .replace(/CO-OP(?!E)/gi, ' $& ')
      .replace(/ (?=[.,'])/g, '')
      .replace(/^[^A-Za-z0-9]+|[^A-Za-z0-9.)]+$/g, '')
      // Words too short for loose matching still have their l read as an i.
      .replace(/\b[A-Z]i[a-z]\b/g, (word) => KNOWN.get(word.replace('i', 'l').toUpperCase()) ?? word)
      .replace(/[A-Za-z]{4,40}/g, (word) => knownWords(word.toUpperCase())?.join(' ') ?? word)
      .split(/ +/)
      .map(titleCase)
      .join(' ')
  );
}
