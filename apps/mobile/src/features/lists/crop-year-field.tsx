import { defaultCropYear, input } from '@grain/ledger';
import type { ReactElement } from 'react';

import { NumberField } from '@/ui';

/** Left blank, it shows the year that the ledger will take for this crop on this day. */
export function CropYearField({ crop, day }: { crop: string; day: string }): ReactElement {
  const known = input.day.safeParse(day).data;
  return (
    <NumberField
      name="cropYear"
      label="Crop year"
      whole
      placeholder={known ? String(defaultCropYear(crop, known)) : undefined}
    />
  );
}
