import { expect, it } from 'vitest';
import { placeText } from '../../text/placed-words';
import { readPaper } from '../read-paper';

const read = (text) => readPaper([placeText(`Prairie Grain Co-op\nPO Box 12, Halvern, IA 50962\n${text}`)]);

const CORN = {
  kind: 'contract',
  buyer: 'Prairie Grain Co-op',
  contractNo: 'P-4410',
  crop: 'corn',
  unit: 'bu',
  quantity: 5000,
  startDate: '2026-10-01',
  endDate: '2026-11-30',
  doubts: [],
};
const FORWARD = {
  ...CORN,
  type: 'forward',
  price: 4.475,
  basis: -0.35,
  futuresPrice: 4.825,
  futuresMonth: '2026-12',
};
const HTA = { ...CORN, type: 'hta', price: null, basis: null, futuresPrice: 4.825, futuresMonth: '2026-12' };
const BASIS = {
  ...CORN,
  type: 'basis',
  price: null,
  basis: -0.35,
  futuresPrice: null,
  futuresMonth: '2026-12',
};

it.each([
  [
    'labels with leaders, in cents and eighths',
    `CONTRACT NO.......: P-4410          DATE: 04/06/26
COMMODITY.........: 01 YELLOW CORN
BUSHELS...........: 5000.00
DELIVERY..........: OCT/NOV 2026
OPTION MONTH......: CZ6
FUTURES...........: 482'4
BASIS.............: 35-
CASH PRICE........: 4.4750`,
    FORWARD,
  ],
  [
    'ticked boxes',
    `Contract # P-4410
[ ] Cash   [X] Hedge-to-arrive   [ ] Basis
Grain:   [ ] Soybeans   [X] Corn   [ ] Wheat
Quantity: 5,000 bu
Delivery period: Oct 1 - Nov 30, 2026
Futures month: December 2026     Futures price: $4.82 1/2
Basis: ________                  Cash price: ________
Service fee: 4 cents`,
    { ...HTA, fee: 0.04 },
  ],
  [
    'a letter',
    `Re: Basis contract no. P-4410
We bought from you five thousand (5,000) bushels of No. 2 yellow corn for delivery from
October 1, 2026 through November 30, 2026, at 35 cents under the December 2026 Chicago
futures. You must fix the futures no later than November 25, 2026.`,
    { ...BASIS, priceBy: '2026-11-25' },
  ],
  [
    'one row under headings, with zeros for what is not set',
    `Purchase Confirmation
Contract    Commodity   Quantity   Ship From    Ship To      Month    Futures   Basis    Price
P-4410      Corn        5,000      10/01/2026   11/30/2026   Dec 26   4.8250    0.0000   0.0000`,
    HTA,
  ],
])('reads %s', (_, text, expected) => {
  expect(read(text)).toMatchObject(expected);
});

it('doubts prices that do not add up', () => {
  const { doubts } = read(`Contract No: P-4410
Commodity: Corn
Quantity: 5,000
Delivery: October 2026
Futures month: Dec 26
Futures: 4.8250
Basis: -0.35
Price: 4.7450`);
  expect(doubts.map(({ path }) => path)).toEqual(['price', 'futuresPrice', 'basis']);
});

it('refuses a paper that is neither a contract nor a settlement', () => {
  expect(() => read('Dear patron,\nOur annual meeting is on March 3, 2027, at 7 pm.')).toThrow(
    /No settlement or contract/,
  );
});
