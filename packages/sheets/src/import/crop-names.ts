import { USUAL_LBS_PER_BU } from '@grain/ledger';

const SPELLINGS: Record<string, RegExp> = {
  Corn: /^(corn|maize|yc|ycorn|crn|c)$/,
  Soybeans: /^(soy(a|s)?(beans?)?|beans?|y?sb|ysoy|sbeans?|s)$/,
  Wheat: /^(wheat|wht|[hs][rw][ws]w?|dns|durum|w)$/,
  Milo: /^(milo|sorghum|ygs)$/,
};

/** Grades, classes and seasons. "Sweet corn" and "pinto beans" have a word that is not here, and are other crops. */
const QUALIFIER =
  /^(\d+|us|u|no|number|grade|yellow|yel|ylw|y|white|dent|field|shelled|grain|feed|malt|malting|hard|soft|dark|northern|red|winter|spring|old|new|crop|wet|dry|non|gmo|nongmo|conventional|commercial|bulk)$/;

/** The plain name of the crop that a file calls "#2 YC", "Yellow Soybeans" or "HRW 2026". */
export function plainCropName(written: string): string | undefined {
  const words =
    written
      .toLowerCase()
      .replace(/u\.s\./, 'us')
      .match(/\p{L}+|\d+/gu) ?? [];
  const names = new Set(words.filter((word) => !QUALIFIER.test(word)).map(cropOfWord));
  return names.size === 1 ? [...names][0] : undefined;
}

function cropOfWord(word: string): string | undefined {
  const spelled = Object.keys(SPELLINGS).find((name) => SPELLINGS[name]?.test(word));
  const usual = Object.keys(USUAL_LBS_PER_BU).find((name) => name === word || name === `${word}s`);
  return spelled ?? (usual && usual.charAt(0).toUpperCase() + usual.slice(1));
}

/** The year in "Corn 2025" or "2025/26". */
export function yearIn(written: string | null): string | null {
  return /(?<!\d)(19|20)\d\d(?!\d)/.exec(written ?? '')?.[0] ?? null;
}

export function cropYearOf({ crop, cropYear }: Record<'crop' | 'cropYear', string | null>): string | null {
  if (cropYear === null) return yearIn(crop);
  return /^'?\d\d$/.test(cropYear)
    ? `20${cropYear.slice(-2)}`
    : (yearIn(cropYear.replace(/[,. ](?=\d{3}\b)/, '')) ?? cropYear);
}
