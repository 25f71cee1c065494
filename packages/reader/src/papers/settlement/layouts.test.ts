import { describe, expect, it } from 'vitest';
import { placeText } from '../../text/placed-words';
import type { SettlementPaper } from '../paper';
import { readPaper } from '../read-paper';

const HEAD = `
Prairie Grain Co-op                          Settlement No. 88123
PO Box 12, Halvern, IA 50962                 Date: 01/04/2027
Pay to:  Rennick Grain Farms Inc
`;

function read(text, head = HEAD) {
  return readPaper([placeText(head + text)]) as SettlementPaper;
}

const cells = ({ rows }) =>
  rows.map((row) => [row.ticketNo, row.date, row.quantity, row.contractNo, row.price]);
const LOADS = [
  ['7001', '2026-12-12', 958, '4410', 4.5],
  ['7002', '2026-12-13', 874.8, '4410', 4.5],
  ['7015', '2026-12-13', 901.25, '4415', 4.6225],
];
const UNPRICED = LOADS.map(([ticketNo, date, quantity]) => [ticketNo, date, quantity, null, null]);

// 958.00 and 874.80 bu at $4.50, and 901.25 at $4.6225, are $12,413.63. Drying is $240.00 and checkoff $27.34.
const LAYOUTS = {
  'days with no year, and a ticket that is not first': `
Date    Contract   Receipt     Weigh #    Net Bu    Price     Amount
12/12   4410       90001134    7001       958.00    4.5000    4,311.00
12/13   4410       90001139    7002       874.80    4.5000    3,936.60
12/13   4415       90001152    7015       901.25    4.6225    4,166.03
                               Total    2,734.05             12,413.63
                               Drying                          (240.00)
                               Checkoff @ 0.01                  (27.34)
                               Net check                     12,146.29`,
  'charges under each load': `
Ticket   Date         Contract    Bushels    Price      Amount
7001     Dec 12 2026  4410         958.00   4.5000    4,311.00
           Drying 3.0 pts @ 0.05                       -150.00
           Checkoff                                      -9.58
7002     Dec 13 2026  4410         874.80   4.5000    3,936.60
           Drying 2.0 pts @ 0.05                        -90.00
           Checkoff                                      -8.75
7015     Dec 13 2026  4415         901.25   4.6225    4,166.03
           Checkoff                                      -9.01

Amount of check                                      12,146.29`,
  'a block for each load': `
Ticket: 7001        Date: 12/12/2026     Contract: 4410
Gross: 83,000       Tare: 27,000         Net lbs: 56,000
Net bushels: 958.00   Price: 4.5000      Value: 4,311.00

Ticket: 7002        Date: 12/13/2026     Contract: 4410
Gross: 77,400       Tare: 27,000         Net lbs: 50,400
Net bushels: 874.80   Price: 4.5000      Value: 3,936.60

Ticket: 7015        Date: 12/13/2026     Contract: 4415
Gross: 78,000       Tare: 27,000         Net lbs: 51,000
Net bushels: 901.25   Price: 4.6225      Value: 4,166.03

Gross value .............. 12,413.63
Drying ...................    240.00
Checkoff .................     27.34
Net payment .............. 12,146.29`,
  'a price after discounts beside the price': `
Tkt #   Dlvy Date   Contract #   Dry Bu   Price    Disc/Bu   Net Price   Net Amt
7001    12-Dec-26   4410         958.00   4.5000   0.0500    4.4500      4263.10
7002    13-Dec-26   4410         874.80   4.5000   0.0000    4.5000      3936.60
7015    13-Dec-26   4415         901.25   4.6225   0.0200    4.6025      4148.00
Storage                                                                   201.41
Amount paid                                                             12146.29`,
  "a landlord's share": `
Ticket  Date      Contract  Net Bu    Share   Your Bu   Price    Amount
7001    12/12/26  4410      1,916.00  50.00   958.00    4.5000   4,311.00
7002    12/13/26  4410      1,749.60  50.00   874.80    4.5000   3,936.60
7015    12/13/26  4415      1,802.50  50.00   901.25    4.6225   4,166.03
Total deductions                                                   267.34
Net settlement                                                  12,146.29`,
  'sentences in an e-mail': `
Ticket 7001 on 12/12/2026, contract 4410: 958.00 bu at $4.50 = $4,311.00
Ticket 7002 on 12/13/2026, contract 4410: 874.80 bu at $4.50 = $3,936.60
Ticket 7015 on 12/13/2026, contract 4415: 901.25 bu at $4.6225 = $4,166.03
Less drying: $240.00
Less checkoff: $27.34
Total deposited: $12,146.29`,
  'a summary before groups of loads': `
Contract   Bushels     Price     Amount
4410       1,832.80    4.5000    8,247.60
4415         901.25    4.6225    4,166.03
Drying                             240.00
Checkoff                            27.34
Net amount                      12,146.29

BOL        Unloaded      Moist    Units
Contract 4410 @ 4.5000
7001       2026-12-12    18.0     958.00
7002       2026-12-13    17.0     874.80
Contract 4415 @ 4.6225
7015       2026-12-13    14.2     901.25
Total                           2,734.05`,
  'loads listed as delivered, and again as priced': `
Ticket   Date        Net Lbs   Moist   Gross Bu   Net Bu
7001     12/12/2026  56,000    18.0    1,000.00   958.00
7002     12/13/2026  50,400    17.0    900.00     874.80
7015     12/13/2026  51,000    14.0    910.71     901.25
Total                157,400           2,810.71   2,734.05
Ticket   Contract   Bushels    Price     Amount
7001     4410       958.00     4.5000    4,311.00
7002     4410       874.80     4.5000    3,936.60
7015     4415       901.25     4.6225    4,166.03
Total               2,734.05            12,413.63
Drying                                     267.34
Net check                               12,146.29`,
  'a check with two stubs': `
Ticket   Date    Contract   Bushels    Price     Amount
7001     12/12   4410       958.00     4.5000    4,311.00
7002     12/13   4410       874.80     4.5000    3,936.60
7015     12/13   4415       901.25     4.6225    4,166.03
Drying                                             267.34
Check total                                     12,146.29`.repeat(2),
  'the contract under its loads': `
Ticket   Date        Net Lbs   Moist   Bushels
7001     12/12/2026  56,000    18.0    958.00
7002     12/13/2026  50,400    17.0    874.80
   Contract 4410   1,832.80 bu @ 4.5000   8,247.60
7015     12/13/2026  51,000    14.0    901.25
   Contract 4415     901.25 bu @ 4.6225   4,166.03
Drying        267.34
Net due    12,146.29`,
  'loads grouped by day, and totals under their headings': `
Ticket   Contract   Net Lbs   Moist   Bushels   Price    Amount
Delivered 12/12/2026
7001     4410       56,000    18.0    958.00    4.5000   4,311.00
Delivered 12/13/2026
7002     4410       50,400    17.0    874.80    4.5000   3,936.60
7015     4415       51,000    14.0    901.25    4.6225   4,166.03
Gross      Drying     Checkoff    Net pay
12,413.63  240.00     27.34       12,146.29`,
  'text copied from a PDF': `
Ticket Date Contract Net Lbs Net Bu Price Gross Amt Drying Checkoff Net Amt
7001 12/12/26 4410 56,000 958.00 4.5000 4,311.00 150.00 9.58 4,151.42
7002 12/13/26 4410 50,400 874.80 4.5000 3,936.60 90.00 8.75 3,837.85
7015 12/13/26 4415 51,000 901.25 4.6225 4,166.03 0.00 9.01 4,157.02
Check 55012 total 12,146.29`,
};

describe.each(Object.entries(LAYOUTS))('%s', (_, text) => {
  it('gives every load and the check, with no doubt', () => {
    const paper = read(text);
    expect(cells(paper)).toEqual(LOADS);
    expect(paper).toMatchObject({
      buyer: 'Prairie Grain Co-op',
      date: '2027-01-04',
      amount: 12146.29,
      deductions: 267.34,
      doubts: [],
    });
  });

  it('names every dollar that was taken off', () => {
    const { rows, charges } = read(text);
    const taken = [...charges, ...rows.flatMap((row) => row.charges)].reduce(
      (sum, { amount }) => sum + amount,
      0,
    );
    expect(taken).toBeCloseTo(267.34, 1);
  });
});

it('reads a list that is set in two columns, and the lots that price it', () => {
  const paper = read(`
Ticket  Date      Bushels      Ticket  Date      Bushels
7001    12/12/26   958.00      7015    12/13/26   901.25
7002    12/13/26   874.80
Total bushels    2,734.05
Sold on 4410     2,734.05 bu   4.5000    12,303.23
Check amount                             12,303.23`);
  expect(cells(paper)).toEqual(UNPRICED);
  expect(paper.lots).toEqual([{ contractNo: '4410', quantity: 2734.05, price: 4.5, value: 12303.23 }]);
  expect(paper).toMatchObject({ amount: 12303.23, deductions: 0, doubts: [] });
});

it('finds bushels by the pounds when their heading says "amount"', () => {
  const paper = read(`
ticket_id  date        net_weight  gross_amount  shrink_amount  net_amount
7001       2026-12-12  56000       1000.00       42.00          958.00
7002       2026-12-13  50400       900.00        25.20          874.80`);
  expect(cells(paper)).toEqual(UNPRICED.slice(0, 2));
  expect(paper.rows[0]).toMatchObject({ value: null, net: null, netLbs: 56000 });
});

it('gives a charge that has its own row to its load', () => {
  const { rows } = read(`
Ticket  Date        Description  Net Bu  Price  Amount
7001    12/12/2026  Corn         958.00  4.50   4311.00
7001    12/12/2026  Drying                      -150.00
7002    12/13/2026  Corn         874.80  4.50   3936.60
7002    12/13/2026  Drying                       -90.00`);
  expect(rows.map(({ charges }) => charges)).toEqual([
    [{ label: 'Drying', amount: 150 }],
    [{ label: 'Drying', amount: 90 }],
  ]);
});

it('takes a price that is printed only at the foot', () => {
  const paper = read(`
Ticket                  Date        Net Bu   Amount
7001                    12/12/2026  958.00
7002                    12/13/2026  874.80
Total at 4.40 a bushel              1832.80  8064.32
Drying                                       240.00
Check amount                                 7824.32`);
  expect(paper.rows.map(({ price }) => price)).toEqual([4.4, 4.4]);
  expect(paper).toMatchObject({ amount: 7824.32, deductions: 240 });
});

it('keeps the letters of a location before a ticket number', () => {
  const { rows } = read(`
Ticket#     Date        Net Units   Price    Amount
BI 110366   12/12/2026  958.00      4.5000   4,311.00
BI 110370   12/13/2026  874.80      4.5000   3,936.60`);
  expect(rows.map(({ ticketNo }) => ticketNo)).toEqual(['BI 110366', 'BI 110370']);
});

it("does not give the check's own charge to the last load", () => {
  const block = (number, bushels, amount) => `
TICKET ${number}
  Delivered        12/12/2026
  Net bushels      ${bushels}
  Price            4.5000
  Amount           ${amount}`;
  const paper = read(`${block(7001, '958.00', '4,311.00')}${block(7002, '874.80', '3,936.60')}
Checkoff           18.33
Check amount       8,229.27`);
  expect(paper.rows.map(({ quantity, charges }) => [quantity, charges])).toEqual([
    [958, []],
    [874.8, []],
  ]);
  expect(paper.charges).toEqual([{ label: 'Checkoff', amount: 18.33 }]);
});

it('reads a sheet of one load', () => {
  const paper = read(`
Ticket  Date        Contract  Net Bu  Price  Amount
7001    12/12/2026  4410      958.00  4.50   4,311.00
Check No. 5041                    Net check  4,311.00`);
  expect(cells(paper)).toEqual(LOADS.slice(0, 1));
  expect(paper).toMatchObject({ reference: '5041', amount: 4311, deductions: 0 });
});

describe('a sheet that does not add up', () => {
  const sheet = LAYOUTS['days with no year, and a ticket that is not first'];

  /** As a photo gives it: every letter a little unsure. */
  function photographed(text) {
    const page = placeText(HEAD + text);
    for (const { glyphs } of page.lines) for (const glyph of glyphs) glyph.sure = 0.97;
    return readPaper([page]) as SettlementPaper;
  }
  const paths = ({ doubts }) => doubts.map(({ path }) => path);

  it("keeps the buyer's own mistake as it is printed", () => {
    const { rows } = read(sheet.replace('4,311.00', '3,311.00'));
    expect(rows[0]).toMatchObject({ quantity: 958, price: 4.5, value: 3311 });
  });

  it('mends a misread price from its neighbours and the amount', () => {
    const paper = photographed(sheet.replace('4.5000    3,936', '4.6000    3,936'));
    expect(cells(paper)).toEqual(LOADS);
    expect(paper.doubts).toEqual([]);
  });

  it('doubts a misread quantity that nothing can mend', () => {
    expect(paths(photographed(sheet.replace('874.80', '374.80')))).toContain('rows.1.quantity');
  });

  it('doubts the rows when one was not read', () => {
    expect(paths(photographed(sheet.replace(/.*7002.*\n/, '')))).toEqual(
      expect.arrayContaining(['rows', 'amount']),
    );
  });

  it('doubts the rows when a page is missing', () => {
    expect(paths(read(`${sheet}\nPage 1 of 2`))).toEqual(['rows']);
  });
});
