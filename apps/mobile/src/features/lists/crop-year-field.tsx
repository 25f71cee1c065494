import { defaultCropYear, input } from '@grain/ledger';
import type { ReactElement } from 'react';

import { NumberField } from '@/ui';

import { useNames } from './use-names';

/** Left blank, it shows the year that the ledger will take for this crop on this day. */
export function CropYearField({ crop, day }: { crop: string; day: string }): ReactElement {
  const names = useNames();
  const known = input.day.safeParse(day).data;
  return (
    <NumberField
      name="cropYear"
      label="Crop year"
      whole
      placeholder={known ? String(defaultCropYear(names.crop(crop), known)) : undefined}
    />
  );
}
