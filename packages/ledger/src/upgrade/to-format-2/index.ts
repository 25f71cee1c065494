import type { UpgradeStep } from '../step';

/** One file for each feature, in the order that they run. */
export const TO_FORMAT_2: UpgradeStep[] = [];
