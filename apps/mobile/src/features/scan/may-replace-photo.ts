import type { Ticket } from '@grain/ledger';

import { confirm } from '@/ui';

/** A saved ticket's photo is the farm's proof of the load, so replacing it takes a yes. */
export async function mayReplacePhoto({ status, photoKey }: Ticket): Promise<boolean> {
  if (status === 'draft' || photoKey === null) return true;
  return confirm({
    title: 'Replace this ticket’s photo?',
    message:
      'Everyone on the farm will see the new one. The figures stay as they are, and the photo as it was taken is kept.',
    yes: 'Replace it',
  });
}
