import { lettersOf, slips, spell } from './spelling';

/** Words in the names of firms that buy grain, longest first where one holds another. */
const TRADE_WORDS = (
  'COOPERATIVE ASSOCIATION PROCESSORS PROCESSING RENEWABLE COMMODITIES ELEVATORS ELEVATOR TERMINAL EXCHANGE SERVICES SERVICE ' +
  'BIOREFINING BIOFUELS ETHANOL COMPANY FARMERS MILLING ENERGY EQUITY SUPPLY GRAINS GRAIN BARGE MILLS FEEDS FEED CO-OP COOP LLC'
).split(' ');
const BIG_BUYERS =
  /\b(ADM|CHS|CGB|AGP|POET|CARGILL|BUNGE|SCOULAR|BARTLETT|GAVILON|VITERRA|ANDERSONS|LANDUS|VALERO|RICHARDSON|GREEN ?PLAINS|DREYFUS)\b/;
const SHORT_TRADE_WORDS = /\b(AG|AGRI|CO|INC|LTD|LP|CORP|FS)\b/;
const SPELLINGS = TRADE_WORDS.map((word) => ({ word, spelling: spell(lettersOf(word)) }));
const RUN_TOGETHER = new RegExp(`(${TRADE_WORDS.filter((word) => word !== 'MILLS').join('|')}|&)`, 'gi');
const STAYS_UPPER = /^([^AEIOUY]+|ADM|AGP|POET|USA|US|MFA)$/;

export function isTradeName(text: string): boolean {
  const upper = text.toUpperCase();
  return (
    TRADE_WORDS.some((word) => upper.includes(word)) ||
    BIG_BUYERS.test(upper) ||
    SHORT_TRADE_WORDS.test(upper)
  );
}

function mended(word: string): string {
  const read = spell(lettersOf(word));
  if (read.letters.length < 5 || word.length !== read.letters.length || TRADE_WORDS.includes(read.letters))
    return word;
  const near = SPELLINGS.find(
    ({ spelling }) =>
      spelling.letters.length === word.length && slips(read, spelling) <= (word.length > 7 ? 1.5 : 0.5),
  );
  return near?.word ?? word;
}

function titleCase(word: string): string {
  if (STAYS_UPPER.test(lettersOf(word)) && word !== 'St.') return word.toUpperCase();
  return /^[A-Z][a-z]+([A-Z][a-z]+)?\W*$/.test(word)
    ? word
    : word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** A letterhead as a farmer would write it: spaces put back, trade words mended, capitals calmed. */
export function tidyName(printed: string): string {
  return printed
    .replace(/(?<=[A-Za-z-])0|0(?=[A-Za-z])/g, 'O')
    .replace(/(?<=[a-z])[1I](?=[a-z])/g, 'l')
    .replace(/(?<=[A-Z])1|(?<=[A-Z]{2})l|(?<=[A-Z])l(?=[A-Z]{2})/g, 'I')
    .replace(/(?<=[a-z]{3})(?=[A-Z][a-z])/g, ' ')
    .replace(RUN_TOGETHER, ' $1 ')
    .replace(/ (?=[.,'])/g, '')
    .replace(/^[^A-Za-z0-9]+|[^A-Za-z0-9.)]+$/g, '')
    .split(/ +/)
    .map((word) => titleCase(mended(word)))
    .join(' ');
}
