import type { Line } from './line';
import type { Label, Place, Token } from './tokens';

/** How far the paper's rows drop between two places, judged by the slope of the print near by. */
export type Drop = (from: Place, to: Place) => number;

export function middle({ left, right }: Place): number {
  return (left + right) / 2;
}

export function rowDrop(lines: readonly Line[]): Drop {
  const pieces = lines.flatMap(({ strip: { left, right, spine } }) => {
    const step = (right - left) / (spine.length - 1);
    // A short line's spine is level for want of knowing better.
    if (spine[0] === spine[1]) return [];
    return spine
      .slice(1)
      .map((y, at) => ({ x: left + (at + 0.5) * step, y, slope: (y - spine[at]!) / step, step }));
  });
  const slopeAt = (x: number, y: number, reach: number): number => {
    let [sum, weights] = [0, 0.3 * reach];
    for (const piece of pieces) {
      const weight = piece.step / (1 + ((piece.x - x) ** 2 + (piece.y - y) ** 2 / 4) / reach ** 2) ** 2;
      sum += weight * piece.slope;
      weights += weight;
    }
    return sum / weights;
  };
  return (from, to) => {
    const run = middle(to) - middle(from);
    const slopes = [1 / 6, 3 / 6, 5 / 6].map((share) =>
      slopeAt(middle(from) + share * run, from.y, 4 * from.height),
    );
    return (run * (slopes[0]! + slopes[1]! + slopes[2]!)) / 3;
  };
}

/** What a token lets through when it stands between a label and a value. */
function passes(token: Token): number {
  if (token.type === 'label') return token.kind === 'filler' ? 1 : token.kind === 'number' ? 0.5 : 0.002;
  if (token.type === 'words') return token.text.length <= 2 ? 0.4 : 0.01;
  // The grade before a crop's name: #2 Yellow Corn.
  if (/^0?[1-3]$/.test(token.text) && token.end < token.line.glyphs.length - 2) return 0.8;
  return token.form === 'time' || token.form === 'date' ? 0.6 : token.text.length === 1 ? 0.1 : 0.02;
}

function alongRow(first: Token, second: Token, tokens: readonly Token[], drop: Drop): number {
  const height = (first.height + second.height) / 2;
  const gap = second.left - first.right;
  const sameLine = first.line === second.line;
  if (sameLine ? second.start < first.start : gap < -0.6 * height) return 0;
  if (Math.abs(second.y - first.y) > 1.2 * height + 0.1 * gap) return 0;
  const miss = sameLine
    ? 0
    : (second.y - first.y - drop(first, second)) / (0.3 * height + 0.018 * Math.max(0, gap));
  let odds = Math.exp(-(miss ** 2) / 2) * (sameLine ? 3 : gap < 3 * height ? 1.5 : 1);
  for (const token of tokens) {
    const share = (middle(token) - middle(first)) / (middle(second) - middle(first));
    if (share <= 0 || share >= 1 || token === first || token === second) continue;
    const clear = middle(token) > first.right && middle(token) < second.left;
    const onRow = Math.abs(token.y - first.y - share * (second.y - first.y)) < 0.45 * height;
    if (token.line === first.line || token.line === second.line || (clear && onRow)) odds *= passes(token);
  }
  return odds;
}

function downColumn(upper: Token, lower: Token, tokens: readonly Token[], drop: Drop): number {
  const height = (upper.height + lower.height) / 2;
  if (upper.line === lower.line || lower.y < upper.y || lower.y - upper.y > 6 * height) return 0;
  const apart = Math.max(lower.left - upper.right, upper.left - lower.right) / height;
  if (apart > 20) return 0;
  const rows = (lower.y - upper.y - drop(upper, lower)) / height;
  if (rows < 0.45) return 0;
  const offsets = [lower.left - upper.left, middle(lower) - middle(upper), lower.right - upper.right];
  const offset = Math.min(...offsets.map(Math.abs)) / height;
  // In a form's box the label is at the top left, and the value anywhere below.
  const inBox =
    lower.left > upper.left && upper.type === 'label' ? 0.3 * Math.exp(-Math.max(0, apart) / 10) : 0;
  const aligned = Math.max(Math.exp(-(offset ** 2) / 1.5) * (apart > 0 ? 0.2 : 1), apart < 0 ? 0.35 : inBox);
  let odds = aligned * Math.exp(-0.5 * Math.max(0, rows - 1.5) ** 2 - 0.3 * Math.max(0, rows - 1));
  for (const token of tokens) {
    if (token === upper || token === lower) continue;
    const between = token.y > upper.y + 0.5 * height && token.y < lower.y - 0.5 * height;
    const overlaps =
      token.left < Math.min(upper.right, lower.right) && token.right > Math.max(upper.left, lower.left);
    if (between && overlaps)
      odds *= passes(token) * (token.type === 'label' && token.kind === 'filler' ? 2 : 1);
    else if (apart > 0 && standsBetween(token, upper, lower, height)) odds *= 0.05;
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

export const SIDES = ['right', 'under', 'left', 'over'] as const;
export type Side = (typeof SIDES)[number];

/** The odds, by place alone, that `value` belongs to `label`: right of it, under it, or more rarely before or over it. */
export function placement(
  label: Label,
  value: Token,
  tokens: readonly Token[],
  drop: Drop,
): { side: Side; odds: number } {
  const leadsRight = label.colon ? 0.3 : 1;
  const isUnder = value.y > label.y;
  const odds = [
    100 * alongRow(label, value, tokens, drop),
    isUnder ? 70 * leadsRight * downColumn(label, value, tokens, drop) : 0,
    label.colon ? 0 : 5 * alongRow(value, label, tokens, drop),
    isUnder ? 0 : 12 * leadsRight * downColumn(value, label, tokens, drop),
  ];
  const most = Math.max(...odds);
  return { side: SIDES[odds.indexOf(most)]!, odds: most };
}
