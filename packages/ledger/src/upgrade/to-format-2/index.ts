import type { UpgradeStep } from '../step';
import { binCropYears } from './bin-crop-years';
import { harvest } from './harvest';
import { money } from './money';
import { nameKeys } from './name-keys';

/** One file for each feature, in the order that they run. */
export const TO_FORMAT_2: UpgradeStep[] = [nameKeys, harvest, binCropYears, money];
