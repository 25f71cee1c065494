import { expect, test } from 'vitest';
import { parseDay } from './parse-day';

test.each([
  ['5/8/26', '2026-05-08'],
  ['5 / 8 / 26', '2026-05-08'],
  ['MAY8, 2026', '2026-05-08'],
  ['08MAY26', '2026-05-08'],
  ['2026-May-08', '2026-05-08'],
  ['Fri 2026-05-08 1:39 pm', '2026-05-08'],
  ['5/8/69', '2069-05-08'],
  ['5/8/75', '1975-05-08'],
  ['2/29/27', undefined],
  ['13/5/26', undefined],
  ['5/8/202', undefined],
  ['5/8/2826', undefined],
])('%s is %s', (written, day) => expect(parseDay(written)).toBe(day));
