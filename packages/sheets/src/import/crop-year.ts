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
