import { readTypedDay, showDay } from './typed-day';

test.each([
  ['5/8/26', '2026-05-08'],
  ['05/08/2026', '2026-05-08'],
  [' 10-12-2026 ', '2026-10-12'],
  ['10.12.26', '2026-10-12'],
  ['101226', '2026-10-12'],
  ['10122026', '2026-10-12'],
  ['2026-10-12', '2026-10-12'],
  ['10/12', `${new Date().getFullYear()}-10-12`],
])('%s is %s', (typed, day) => {
  expect(readTypedDay(typed)).toBe(day);
});

test.each(['', '2/30/26', '13/1/26', '10/12/202', '10/12/2', '1012', '10122', 'soon'])(
  '"%s" is no day, and is kept as typed',
  (typed) => {
    expect(readTypedDay(typed)).toBe(typed);
    expect(showDay(typed)).toBe(typed);
  },
);

test('a day is shown month first', () => {
  expect(showDay('2026-10-12')).toBe('10/12/2026');
});
