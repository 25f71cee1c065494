import { readTypedDay, showDay, toDate } from './typed-day';

test.each([
  ['5/8/26', '2026-05-08'],
  ['05/08/2026', '2026-05-08'],
  [' 10-12-2026 ', '2026-10-12'],
  ['10.12.26', '2026-10-12'],
  ['101226', '2026-10-12'],
  ['10122026', '2026-10-12'],
  ['2026-10-12', '2026-10-12'],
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

test.each([
  ['12/28', 'back', '2027-01-06', '2026-12-28'],
  ['10/12', 'back', '2026-10-14', '2026-10-12'],
  ['1/7', 'back', '2027-01-06', '2027-01-07'],
  ['12/28', 'ahead', '2027-01-06', '2027-12-28'],
  ['3/31', 'ahead', '2026-10-14', '2027-03-31'],
  ['10/1', 'ahead', '2026-10-14', '2026-10-01'],
  ['12/31', 'around', '2026-10-14', '2026-12-31'],
  ['12/31', 'around', '2027-01-06', '2026-12-31'],
  ['2/29', 'back', '2028-01-06', '2/29'],
])('%s, looking %s from %s, is %s', (typed, looks, today, day) => {
  expect(readTypedDay(typed, looks, toDate(today))).toBe(day);
});
