/** A value that a field may have. `seen` is its chance by the print alone, and `prior` is 1 if it is a usual one. */
export interface Option<Value> {
  value: Value;
  seen: number;
  prior: number;
}

export interface Choice<Value> {
  value: Value;
  confidence: number;
  /** What the farm knows led to it, and no look read it so. The person must see to that. */
  isOverruled?: boolean;
}

/** The weight of everything that no option covers: a smudge, a wrong place, a figure unlike any before. */
export const SOMETHING_ELSE = 0.004;

export function weightOf({ seen, prior }: Omit<Option<unknown>, 'value'>): number {
  return seen * prior;
}

/** The likeliest value, and its share of all the weight. */
export function decide<Value>(
  options: readonly Option<Value>[],
  otherwise: number = SOMETHING_ELSE,
): Choice<Value> | undefined {
  const weights = new Map<Value, number>();
  for (const option of options)
    weights.set(option.value, (weights.get(option.value) ?? 0) + weightOf(option));
  const [best] = [...weights].sort((a, b) => b[1] - a[1]);
  const total = [...weights.values()].reduce((sum, weight) => sum + weight, otherwise);
  return best && best[1] > 0 ? { value: best[0], confidence: best[1] / total } : undefined;
}

export function likeliest<Value>(options: readonly Option<Value>[], count: number): Option<Value>[] {
  return [...options].sort((a, b) => weightOf(b) - weightOf(a)).slice(0, count);
}
