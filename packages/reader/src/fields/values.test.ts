import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readTyped } from '../testing/typed-ticket';

describe('dates', () => {
  test.each([
    '05/08/2026',
    '5/8/26',
    '05-08-26',
    '2026-05-08',
    '05.08.2026',
    'May 8, 2026',
    'MAY8,2026',
    '08-MAY-2026',
    '08MAY26',
    '8 May 2026',
    'Fri 05/08/2026',
    '05/08/2026 14:05',
    '05/08/202614:05',
    '5/8/2610:45 AM',
  ])('%s is 8 May', (printed) => {
    const { fields, highlighted } = readTyped(`Date: ${printed}`);
    expect([fields.date, highlighted]).toEqual(['2026-05-08', []]);
  });

  test('one written round a printed century is read', () => {
    expect(readTyped('Date  10-14  20  26').fields.date).toBe('2026-10-14');
  });

  test.each(['Date: ##/~~', 'Date: 02/30/2026', 'Date:', 'Scale last tested 04/11/2022'])(
    '%s is left blank, never today',
    (typed) => {
      expect(readTyped(typed, { today: '2026-05-08' }).fields.date).toBeNull();
    },
  );

  test.each([
    ['day first', '28/05/2026'],
    ['in the future', '05/28/2028'],
    ['with a slashed zero', '05/28/2826'],
    ['with a stroke lost', '05/2826'],
  ])('one %s is highlighted', (_, printed) => {
    expect(readTyped(`Date: ${printed}`, { today: '2026-06-01' }).highlighted).toEqual(['date']);
  });
});

describe('grades', () => {
  test.each(['15.2', '15 2', '15:2', '15,2', '15.2%', '152', '14:05  15.2', '15.2  14:05'])(
    'moisture printed as %s',
    (printed) => {
      expect(readTyped(`Moisture  ${printed}`).fields.moisturePct).toBe(15.2);
    },
  );

  test('the usual shrink confirms a doubtful moisture, or mends it', () => {
    const withMoisture = (moisture: string) =>
      readTyped(`Corn\nGross 61240\nTare 30110\nNet 31130\nMoisture ${moisture}\nNet Bu 526.32`);
    expect(withMoisture('18.{8}').highlighted).toEqual([]);
    expect(withMoisture('18.{6}').fields.moisturePct).toBe(18.8);
    expect(withMoisture('18.6').fields.moisturePct).toBe(18.6);
  });
});

describe('bushels', () => {
  const LOAD = 'Corn\nGross 61240\nTare 30110\nNet 31130\n';

  test('with none printed, they are scale bushels', () => {
    expect(readTyped(LOAD)).toMatchObject({
      fields: { netBushels: 555.89 },
      printedBushels: null,
      highlighted: [],
    });
  });

  test('scale bushels are highlighted when printed ones could not be read', () => {
    expect(readTyped(`${LOAD}Net Bu`).highlighted).toEqual(['netBushels']);
  });

  test('a lost point is put back', () => {
    expect(readTyped(`${LOAD}Shrink 9.34\nNet Bu 54655`).fields.netBushels).toBe(546.55);
  });
});

describe('crops', () => {
  test.each([
    ['YC', 'corn'],
    ['US No. 2 Yellow Corn', 'corn'],
    ['#2 Yellow Com', 'corn'],
    ['YSB', 'soybeans'],
    ['Beans', 'soybeans'],
    ['HRW', 'wheat'],
    ['Wheat SRW', 'wheat'],
    ['Milo', 'milo'],
    ['Popcorn', 'popcorn'],
    ['Buckwheat', 'buckwheat'],
    ['Pinto Beans', 'dry beans'],
  ])('%s is %s', (printed, crop) => {
    expect(readTyped(`Ticket 4471\nCommodity:  ${printed}`).fields.crop).toBe(crop);
  });

  test("the farm's other crops bring their own pounds", () => {
    const { fields } = readTyped('Commodity: Triticale\nNet Wt 26000', {
      otherCrops: [{ name: 'Triticale', lbsPerBu: 52 }],
    });
    expect(fields).toMatchObject({ crop: 'triticale', netBushels: 500 });
  });

  test('a town, a farm and the terms name no crop', () => {
    const typed =
      'Wheatfield Grain Co\nCorning, IA 50841\nProducer:  Corn Hill Farm\nCorn left over 15 days is charged storage';
    expect(readTyped(typed).fields.crop).toBeNull();
  });
});

describe("the farm's open contracts", () => {
  const typed = 'Contract # 4{8}17';

  test('settle a doubtful number', () => {
    expect(readTyped(typed).highlighted).toEqual(['contractNo']);
    expect(readTyped(typed, { openContractNos: ['004817'] })).toMatchObject({
      fields: { contractNo: '004817' },
      highlighted: [],
    });
    expect(readTyped(typed, { openContractNos: ['4017'] })).toMatchObject({
      fields: { contractNo: '4017' },
      highlighted: ['contractNo'],
    });
  });

  test('never overrule a clear one', () => {
    expect(readTyped('Contract # 4817', { openContractNos: ['4818'] }).fields.contractNo).toBe('4817');
  });
});

test('any jumble of print gives sound values', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'Gross',
      'Tare',
      'Net',
      'Net Bu',
      'Shrink',
      'Date',
      'Ticket #',
      'MO',
      'Dockage',
      'Corn',
      'kg',
      'LB G',
      'May',
      '\n',
      '  ',
      ' ',
    ),
    fc.stringMatching(/^[\d.,:/ -]{1,10}$/),
    fc.string({ maxLength: 6 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      for (const finding of Object.values(readTyped(pieces.join('')).findings)) {
        if (!finding) continue;
        expect(finding.confidence).toBeGreaterThanOrEqual(0);
        expect(finding.confidence).toBeLessThanOrEqual(1);
        if (typeof finding.value === 'number') expect(finding.value).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
