import { isUnitLabel } from './labels';
import { middle, type Rows } from './rows';
import type { Label, Place, Token } from './tokens';
import { PASSES, PLACEMENT, SIDE_ODDS } from './tuning';

const NEGLIGIBLE = 1e-4;

/** What a token lets through when it stands between a label and a value. */
function passes(token: Token): number {
  if (token.type === 'label')
    return isUnitLabel(token.kind) ? 1 : token.kind === 'number' ? PASSES.numberSign : PASSES.label;
  if (token.type === 'words') return token.text.length <= 2 ? PASSES.letters : PASSES.words;
  // The grade before a crop's name: #2 Yellow Corn.
  if (/^0?[1-3]$/.test(token.text) && token.end < token.line.glyphs.length - 2) return PASSES.gradeOfCrop;
  if (token.form === 'time' || token.form === 'date') return PASSES.clock;
  return token.text.length === 1 ? PASSES.digit : PASSES.figure;
}

/** How nearly level two lines of print are, from 0 to 1. */
function levelness(first: Token, second: Token, gap: number, rows: Rows): number {
  const spread = PLACEMENT.wander + PLACEMENT.drift * Math.max(0, gap);
  const below = rows.below(first, second);
  const at = (slip: number): number => Math.exp(-(((below - slip) / spread) ** 2) / 2);
  return first.type === 'label' ? Math.max(at(rows.slip), PLACEMENT.notSlipped * at(0)) : at(0);
}

function alongRow(first: Token, second: Token, tokens: readonly Token[], rows: Rows): number {
  const height = (first.height + second.height) / 2;
  const gap = (second.left - first.right) / height;
  const sameLine = first.line === second.line;
  if (sameLine ? second.start < first.start : gap < -0.6) return 0;
  if (Math.abs(second.y - first.y) / height > 1.4 + 0.1 * gap) return 0;
  let odds = sameLine
    ? PLACEMENT.sameLine
    : levelness(first, second, gap, rows) * (gap < 3 ? PLACEMENT.close : 1);
  for (const token of tokens) {
    if (odds < NEGLIGIBLE) return 0;
    const share = (middle(token) - middle(first)) / (middle(second) - middle(first));
    if (share <= 0 || share >= 1 || token === first || token === second) continue;
    const clear = middle(token) > first.right && middle(token) < second.left;
    const onRow = Math.abs(token.y - first.y - share * (second.y - first.y)) < 0.45 * height;
    if (token.line === first.line || token.line === second.line || (clear && onRow)) odds *= passes(token);
  }
  return odds;
}

function downColumn(upper: Token, lower: Token, tokens: readonly Token[], rows: Rows): number {
  const height = (upper.height + lower.height) / 2;
  if (upper.line === lower.line || lower.y < upper.y || lower.y - upper.y > 6 * height) return 0;
  const apart = Math.max(lower.left - upper.right, upper.left - lower.right) / height;
  if (apart > 20) return 0;
  const down = rows.below(upper, lower);
  if (down < 0.45) return 0;
  const offsets = [lower.left - upper.left, middle(lower) - middle(upper), lower.right - upper.right];
  const offset = Math.min(...offsets.map(Math.abs)) / height;
  // In a form's box the label is at the top left, and the value anywhere below.
  const inBox =
    lower.left > upper.left && upper.type === 'label'
      ? PLACEMENT.inBox * Math.exp(-Math.max(0, apart) / 10)
      : 0;
  const aligned = Math.max(
    Math.exp(-(offset ** 2) / 1.5) * (apart > 0 ? 0.2 : 1),
    apart < 0 ? PLACEMENT.overlapping : inBox,
  );
  let odds = aligned * Math.exp(-0.5 * Math.max(0, down - 1.5) ** 2 - 0.3 * Math.max(0, down - 1));
  for (const token of tokens) {
    if (odds < NEGLIGIBLE) return 0;
    if (token === upper || token === lower) continue;
    const between = token.y > upper.y + 0.5 * height && token.y < lower.y - 0.5 * height;
    const overlaps =
      token.left < Math.min(upper.right, lower.right) && token.right > Math.max(upper.left, lower.left);
    // A heading's second line puts its value a row lower, which is no mark against it.
    if (between && overlaps) odds *= passes(token) === 1 ? 2 : passes(token);
    else if (apart > 0 && standsBetween(token, upper, lower, height)) odds *= PASSES.nearerNeighbour;
  }
  return odds;
}

/** Whether a token is in the row of either, and nearer to the other. */
function standsBetween(token: Token, upper: Token, lower: Token, height: number): boolean {
  const inRow = (place: Place): boolean => Math.abs(token.y - place.y) < 0.5 * height;
  return (
    (inRow(upper) && token.left > upper.right && token.left < lower.right) ||
    (inRow(lower) && token.right > upper.left && token.right < lower.left)
  );
}

export type Side = keyof typeof SIDE_ODDS;

/** The odds, by place alone, that `value` belongs to `label`: right of it, under it, or more rarely before or over it. */
export function placement(
  label: Label,
  value: Token,
  tokens: readonly Token[],
  rows: Rows,
): { side: Side; odds: number } {
  const isUnder = value.y > label.y;
  const inColumn = isUnder ? downColumn(label, value, tokens, rows) : downColumn(value, label, tokens, rows);
  const sides: [Side, number][] = [
    ['right', alongRow(label, value, tokens, rows)],
    [isUnder ? 'under' : 'over', inColumn * (label.colon ? PLACEMENT.pastColon : 1)],
    ['left', label.colon ? 0 : alongRow(value, label, tokens, rows)],
  ];
  return sides
    .map(([side, odds]) => ({ side, odds: odds * SIDE_ODDS[side] }))
    .reduce((best, each) => (each.odds > best.odds ? each : best));
}
