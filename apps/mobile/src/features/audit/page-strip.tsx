import type { PagePlace } from '@grain/reader';
import type { ReactElement } from 'react';

import { PhotoStrip } from '@/features/photos';

import type { PagePicture } from './use-statement';

/** The part of a photographed page that something was read from. */
export function PageStrip({
  place,
  pictures,
  label,
}: {
  place: PagePlace | null;
  pictures: PagePicture[];
  label: string;
}): ReactElement | null {
  const picture = place && pictures[place.page];
  return picture ? <PhotoStrip photo={picture} box={place.box} label={label} /> : null;
}
