import { describe, expect, test } from 'vitest';
import { readTyped } from '../testing/typed-ticket';

const LOAD = { grossLbs: 61240, tareLbs: 30110, netLbs: 31130, moisturePct: 16.2, testWeight: 55.8 };

describe('labels as the large buyers print them', () => {
  test('weigh in and out, with a column of codes beside the grades', () => {
    const { fields, highlighted } = readTyped(`
      ADM Grain Company
      1200 River Rd, Quincy, IL 62301
      TICKET # T448120        DATE 10/12/2024 14:05
      VENDOR  Corning Wheat Farms
      YELLOW CORN
      WEIGH IN    61,240    14:05
      WEIGH OUT   30,110    14:19
      NET WT      31,130
      TW   55.8    01
      MO   16.2    14
      DM    2.1    00
      FM    1.4    02
      546.55 BU`);
    expect(fields).toEqual({
      ...LOAD,
      ticketNo: 'T448120',
      date: '2024-10-12',
      buyer: 'ADM Grain Company',
      crop: 'corn',
      dockagePct: null,
      foreignMaterialPct: 1.4,
      netBushels: 546.55,
      contractNo: null,
    });
    expect(highlighted).toEqual([]);
  });

  test('MT is moisture, and bushels stand in columns', () => {
    const { fields, scaleBushels } = readTyped(`
      Bartlett Grain
      Ticket No. 20533    Contract 004417
      Commodity: Corn
      GROSS  61240 lb     GRADE FACTOR
      TARE   30110 lb     TW     55.8
      NET    31130 lb     MT     16.2
                          BCFM    2.0
      GROSS BU    SHRINK BU    NET BU
      555.89      12.00        543.89`);
    expect(fields).toMatchObject({
      ...LOAD,
      ticketNo: '20533',
      contractNo: '004417',
      netBushels: 543.89,
      dockagePct: null,
    });
    expect(scaleBushels).toBe(555.89);
  });

  test('the same words for weights and bushels; M is moisture and DKT is not dockage', () => {
    const { fields } = readTyped(`
      Cargill Inc
      CERT # 7781204       CORN
      Gross Weight  61,240 LB     Gross 555.89 Bu
      Tare Weight   30,110 LB     Net 541.20 Bu
      Net Weight    31,130 LB
      TW     M      DKT    FM
      55.8   16.2   3.1    0.9`);
    expect(fields).toMatchObject({
      ...LOAD,
      ticketNo: '7781204',
      netBushels: 541.2,
      dockagePct: null,
      foreignMaterialPct: 0.9,
    });
  });

  test('a cut-off label, and only gross bushels', () => {
    const { fields } = readTyped(`
      CGB Enterprises Inc
      Scale Ticket: 331907     Product: YC
      Gross Weight  61240      FOREIGN MATE  1.10
      Tare Weight   30110      MOISTURE     16.20
      Net Weight    31130      TEST WEIGHT  55.80
      BUSHELS
      Gross  555.89`);
    expect(fields).toMatchObject({
      ...LOAD,
      ticketNo: '331907',
      crop: 'corn',
      foreignMaterialPct: 1.1,
      netBushels: 555.89,
    });
  });

  test('letters before the number, and the number above its label', () => {
    expect(readTyped('Ticket Number  SHE0048812').fields.ticketNo).toBe('SHE0048812');
    expect(readTyped('Ticket No. BI 110366').fields.ticketNo).toBe('BI 110366');
    expect(
      readTyped('Scoular Company\n\n5512093\nInbound Ticket\nCustomer: Dale Okafor').fields.ticketNo,
    ).toBe('5512093');
  });

  test('broken corn is foreign material, and not the crop', () => {
    const { fields } = readTyped('Commodity: YSB\nBroken Corn & Foreign Mat  2.4');
    expect(fields).toMatchObject({ crop: 'soybeans', foreignMaterialPct: 2.4, dockagePct: null });
  });
});

describe('where a value stands', () => {
  test('far right of its label, on rows that drop by more than a line', () => {
    const rows = [
      ['Damage', '3.1'],
      ['Dockage', '0.5'],
      ['Splits', '7.0'],
      ['Moisture', '16.2'],
    ];
    const typed = rows.map(([label, value]) => `${label!.padEnd(60)}${value}`).join('\n');
    expect(readTyped(typed, { slope: 0.05 }).fields).toMatchObject({ dockagePct: 0.5, moisturePct: 16.2 });
  });

  test('over its caption', () => {
    const { fields } = readTyped(`
      0.5        16.2        55.8       3.1
      Dockage    Moisture    Test Wt    Damage`);
    expect(fields).toMatchObject({ dockagePct: 0.5, moisturePct: 16.2, testWeight: 55.8 });
  });

  test("a blank box does not take its neighbour's value", () => {
    const { fields } = readTyped(`
      Dockage    Damage     Moisture
                 3.1        16.2`);
    expect(fields).toMatchObject({ dockagePct: null, moisturePct: 16.2 });
  });

  test('a serial number with no label', () => {
    const { fields } = readTyped(
      'Elk River Co-op          08812\n\nTruck 4471\nGross 61240\nTare 30110\nNet 31130',
    );
    expect(fields.ticketNo).toBe('08812');
  });
});

describe('figures that look like the load’s own', () => {
  const LOADED =
    'Big Sioux Grain Co\nTicket 20933   Date 10/12/2026\nCommodity: Corn\nGross 81,240   Tare 27,660   Net 53,580';

  test('limits beside what was found, and each owner’s share', () => {
    const { fields } = readTyped(`${LOADED}
Factor        Max     Result    Disc/bu    Shrink bu
Moisture      15.5    17.2      0.0850     22.77
Test Weight   54.0    55.1      0.0000
Owner            Pct     Gross bu    Net bu
Voss Farms       60      574.07      560.41
Edna Voss        40      382.72      373.61
Total           100      956.79      934.02`);
    expect(fields).toMatchObject({ moisturePct: 17.2, testWeight: 55.1, netBushels: 934.02 });
  });

  test('earlier loads', () => {
    const { fields } = readTyped(`${LOADED}
Moisture 17.2   Net Bu 927.32
Previous loads today
Ticket     Time     Net lbs     Moist    Net bu
20790      07:02    54,100      17.5     932.26
20801      07:48    52,980      16.9     920.91`);
    expect(fields).toMatchObject({ ticketNo: '20933', netLbs: 53580, moisturePct: 17.2, netBushels: 927.32 });
  });

  test('a list of crops gives the ticked one, and is highlighted if none is', () => {
    const ticked = readTyped('Gross 41240   Tare 15660   Net 25580\n[ ] Corn  [X] Beans  [ ] Wheat');
    expect([ticked.fields.crop, ticked.highlighted]).toEqual(['soybeans', []]);
    const unticked = readTyped('Gross 41240   Tare 15660   Net 25580\nGrain:  Corn    Beans    Wheat');
    expect(unticked.fields.crop === null || unticked.highlighted.includes('crop')).toBe(true);
  });
});

describe('the buyer', () => {
  test('may be stated, or stand at the foot', () => {
    expect(readTyped('Ticket: 44120    Sold To: Riverside Poultry Inc').fields.buyer).toBe(
      'Riverside Poultry Inc',
    );
    const atFoot =
      'Ticket 110366\nGross 81240\nTare 27660\nLoup Valley Bean Company, PO Box 12, Ord NE 68862';
    expect(readTyped(atFoot).fields.buyer).toBe('Loup Valley Bean Company');
  });

  const TICKET =
    'SCALE TICKET\nKETTLECREEKFARMERSCOOPERATIVE\n410 Mill St, Lyle, KS 67001\nCustomer:  Long Lane Grain LLC';

  test('is the letterhead, not the title or the customer', () => {
    expect(readTyped(TICKET).fields.buyer).toBe('Kettlecreek Farmers Cooperative');
    expect(readTyped('CEDARBLUFFGRAINTERMINAL\nGross 61240').fields.buyer).toBe('Cedar Bluff Grain Terminal');
  });

  test("takes the farm's own spelling", () => {
    const buyers = ['Long Lane Grain LLC', 'Kettle Creek Farmers Cooperative'];
    expect(readTyped(TICKET, { buyers }).fields.buyer).toBe('Kettle Creek Farmers Cooperative');
  });

  test('may run over two lines', () => {
    expect(readTyped('Osage Bottoms\nGrain, LLC\n410 Mill St\nGross 61240').fields.buyer).toBe(
      'Osage Bottoms Grain, LLC',
    );
  });
});

test("a shop's receipt is no ticket", () => {
  const receipt = readTyped(`
    Corner Hardware Co
    Receipt No 10442      Date 05/08/2026
    Corn broom       12.50
    Gross Total   1,212.50
    Net Total     1,190.00
    Cash          2,000.00
    Change          810.00`);
  expect(receipt.isTicket).toBe(false);
});
