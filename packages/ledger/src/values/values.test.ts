import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { add, divide, multiply } from './exact';
import { formatBushels, formatDay, formatPrice } from './format';
import * as input from './input';
import { parseNumber } from './parse-number';

describe('exact arithmetic', () => {
  test.each([
    [357.14, 4.75, 1696.42],
    [885, 9.865, 8730.53],
    [-885, 9.865, -8730.53],
    [1.005, 1, 1.01],
  ])('%d × %d rounds half away from zero to %d', (a, b, product) => {
    expect(multiply(a, b, 2)).toBe(product);
  });

  test('sums, products and quotients equal whole-number arithmetic', () => {
    const hundredths = fc.integer({ min: 0, max: 1e9 });
    const property = fc.property(
      fc.array(hundredths),
      hundredths,
      fc.integer({ min: 1, max: 1e7 }),
      (list, bu, price) => {
        expect(add(...list.map((n) => n / 100))).toBe(list.reduce((a, b) => a + b, 0) / 100);
        const cents = (BigInt(bu) * BigInt(price) + 50_000n) / 100_000n;
        expect(multiply(bu / 100, price / 1e5, 2)).toBe(Number(cents) / 100);
        expect(divide(price, 56, 2)).toBe(Number((BigInt(price) * 100n + 28n) / 56n) / 100);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('numbers as people type them', () => {
  test.each([
    ['61,240', 61240],
    ['10,000', 10000],
    ['4,50', 4.5],
    ['0,350', 0.35],
    ['1.234,50', 1234.5],
    ['$4.52', 4.52],
    ['-$0.35', -0.35],
    ['$-.35', -0.35],
    ['−.35', -0.35],
    ['15.5%', 15.5],
    [' 61 240 lb', 61240],
    ["425'2", 4.2525],
    ['  ', null],
    ['12abc', NaN],
    ['1e5', NaN],
    ['1,2,3', NaN],
    ['-', NaN],
  ])('%j is %d', (typed, value) => {
    expect(parseNumber(typed)).toBe(value);
  });

  test.each([
    [input.percent('Moisture', 40), '40.1', 'Moisture must be 0–40%'],
    [input.pounds('Gross'), '61240.5', 'Gross must be a whole number'],
    [input.bushels('Bushels'), 0, 'Bushels must be more than 0'],
    [input.bushels('Bushels'), 500.125, 'Bushels can have 2 decimals at most'],
    [input.day, '2026-02-30', 'Enter a real date, like 2026-10-12'],
    [input.month, 'Dec', 'Enter a month with its year, like 2026-12'],
    [input.month, '2026', 'Enter a month with its year, like 2026-12'],
    [input.note('Reason'), undefined, 'Reason is missing'],
    [input.text('Name'), 'a\0b', "Name has a character that can't be stored"],
    [input.text('Name'), '\ud83c', "Name has a character that can't be stored"],
  ])('bad input %# says what is wrong', (schema, given, message) => {
    expect(schema.safeParse(given).error?.issues[0]?.message).toBe(message);
  });

  test.each(['2026-12', 'Dec 2026', "december '26", '12/26', 'CZ26'])('%s is a futures month', (typed) => {
    expect(input.month.parse(typed)).toBe('2026-12');
  });

  test('text keeps its emoji and its leading zeros', () => {
    expect(input.text('Name').parse(' 007 🌽 ')).toBe('007 🌽');
  });
});

test('figures and days read as a farmer writes them', () => {
  expect([formatBushels(8000), formatBushels(584.4), formatPrice(4.5225), formatPrice(4.5)]).toEqual([
    '8,000',
    '584.40',
    '$4.5225',
    '$4.50',
  ]);
  expect(formatDay('2026-10-12')).toBe('Oct 12, 2026');
});
