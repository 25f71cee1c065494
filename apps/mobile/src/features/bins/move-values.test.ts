import type { Bin } from '@grain/ledger';

import { moveCommand, type MoveValues } from './move-values';

test.each(['out', 'transfer'])(
  'an offline %s names its crop, so it never takes what was put in since',
  (type) => {
    const bin = { id: 'bin', crop: 'corn', currentBu: 8000 } as Bin;
    const values = { type, bushels: '100', crop: '' } as MoveValues;
    expect(moveCommand('move', bin, values).input.crop).toBe('corn');
  },
);
