const BUSHELS_PER_CUBIC_FOOT = 0.8036;

export interface RoundBinMeasurement {
  diameterFt: number;
  /** Of the grain at the wall. */
  depthFt: number;
  /** How far a peak stands above that level. A cone drawn down in the middle is below zero. */
  peakFt: number;
}

/** An estimate, in whole bushels: measured bins miss scale weight by a few percent either way. */
export function estimateBushels({ diameterFt, depthFt, peakFt }: RoundBinMeasurement): number {
  const cubicFeet = Math.PI * (diameterFt / 2) ** 2 * (depthFt + peakFt / 3);
  return Math.max(0, Math.round(cubicFeet * BUSHELS_PER_CUBIC_FOOT));
}
