import type { UpgradeStep } from '../step';
import { binCropYears } from './bin-crop-years';

/** One file for each feature, in the order that they run. */
export const TO_FORMAT_2: UpgradeStep[] = [binCropYears];
