import { carryCropYears } from '../../bins/crop-years';
import { eachPage } from '../../kernel/scan';
import type { UpgradeStep } from '../step';

/** Format 1 did not say which harvest a transfer moved. It was the oldest that its source had by then. */
export const binCropYears: UpgradeStep = {
  async refigure(farm) {
    await eachPage(farm, 'movements', { index: 'byDate' }, async (legs) => {
      for (const leg of legs) {
        if (leg.status === 'applied') await carryCropYears(farm, [leg]);
      }
    });
  },
};
