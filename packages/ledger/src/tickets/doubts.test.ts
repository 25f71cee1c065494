import { expect, test } from 'vitest';
import { editTicket, farmWithCorn } from '../testing';
import { readingOn } from './ai-fields';
import { doubtsOf, HIGHLIGHT_BELOW } from './doubts';
import { READ_FIELDS } from './reading';
import { readingOf, resultOf, resultSchema } from './reading-result';

const TODAY = '2026-10-12';
const CLEAR = {
  ...{ ticketNo: '1188', date: TODAY, buyer: 'Riverside Co-op', crop: 'corn', moisturePct: 18.5 },
  ...{ grossLbs: 82_140, tareLbs: 27_060, netLbs: 55_080 },
  ...{ scaleBushels: 983.57, netBushels: 935.38, printedBushels: 935.38 },
};
const SCALE_ONLY = { netBushels: 983.57, printedBushels: null, moisturePct: 15 };

async function draftOf(reading) {
  const farm = await farmWithCorn();
  await farm.must({ name: 'ticket.save', input: { id: '1', isNew: true, changes: { status: 'draft' } } });
  await farm.must({ name: 'ticket.read', input: { id: '1', reading } });
  const draft = () => farm.row('tickets', '1');
  return { farm, draft, doubts: () => Object.keys(doubtsOf(readingOn(draft()), TODAY)).sort() };
}

test.each([
  ['a clear ticket', {}, []],
  ['a clear ticket that prints no bushels', SCALE_ONLY, []],
  ['a wet load with no bushels read', { ...SCALE_ONLY, moisturePct: 18.69 }, ['netBushels']],
  ['a guess', { confidence: { ticketNo: 0.79, date: 0.8 } }, ['ticketNo']],
  ['doubted printed bushels', { confidence: { netBushels: 0.41 } }, ['netBushels']],
  ['printed bushels that were missed', { ...SCALE_ONLY, confidence: { netBushels: 0.41 } }, ['netBushels']],
  [
    'the same, queued by format 1',
    { ...SCALE_ONLY, netBushels: null, confidence: { netBushels: 0.41 } },
    ['netBushels'],
  ],
  [
    'scale bushels of a guessed crop',
    { ...SCALE_ONLY, confidence: { crop: 0.5, netBushels: 0.5 } },
    ['crop', 'netBushels'],
  ],
  ['a missed moisture', { moisturePct: null }, ['moisturePct']],
  ['an impossible moisture', { moisturePct: 185 }, ['moisturePct']],
  ['a dockage that is printed but not read', { confidence: { dockagePct: 0 } }, ['dockagePct']],
  [
    'a guessed contract that the farm lacks',
    { contractNo: '9', confidence: { contractNo: 0.5 } },
    ['contractNo'],
  ],
  ['no number', { ticketNo: null }, ['ticketNo']],
  ['tomorrow', { date: '2026-10-13' }, ['date']],
  ['weights that do not add up', { tareLbs: 27_080 }, ['grossLbs', 'netLbs', 'tareLbs']],
  ['bushels with no point', { netBushels: 93_538, printedBushels: 93_538 }, ['netBushels']],
  [
    'half a ticket',
    { ...SCALE_ONLY, tareLbs: null, netLbs: null, netBushels: null, scaleBushels: null },
    ['tareLbs'],
  ],
])(
  '%s is highlighted alike in the reader’s result and on the Draft',
  async (_name, different, highlighted) => {
    const given = { ...CLEAR, ...different };
    const result = resultOf(readingOf(resultSchema.parse(given)), TODAY);
    const low = READ_FIELDS.filter((field) => (result.confidence[field] ?? 1) < HIGHLIGHT_BELOW);
    expect(low.sort()).toEqual(highlighted);
    expect((await draftOf(result)).doubts()).toEqual(highlighted);
    expect((await draftOf(given)).doubts()).toEqual(highlighted);
  },
);

test('confirming a field ends its doubt, even with the figure that was read', async () => {
  const { draft } = await draftOf({ ...CLEAR, moisturePct: null, confidence: { tareLbs: 0.5, buyer: 0.5 } });
  const checked = readingOn(draft(), ['tareLbs', 'moisturePct']);
  expect(Object.keys(doubtsOf(checked))).toEqual(['buyer']);
});

test('typing the weights that glare hid keeps the printed bushels, since the net is the same', async () => {
  const { farm, draft, doubts } = await draftOf({ ...CLEAR, grossLbs: null, tareLbs: null });
  await farm.must(editTicket('1', { grossLbs: 82_140, tareLbs: 27_060 }));
  expect([draft().netBushels, doubts()]).toEqual([935.38, []]);
});

test('a net changed by 20 lb is worked out again, and the printed bushels are pointed out', async () => {
  const { farm, draft } = await draftOf(CLEAR);
  await farm.must(editTicket('1', { grossLbs: 82_160 }));
  expect(draft().netBushels).toBe(983.93);
  expect(readingOn(draft()).fields.netBushels).toMatchObject({ state: 'outdated', value: 935.38 });
});

test('a second reading leaves nothing of the first, and all that was typed', async () => {
  const { farm, draft } = await draftOf({ ...CLEAR, dockagePct: 1.5 });
  await farm.must(editTicket('1', { testWeight: 57 }));
  await farm.must({
    name: 'ticket.read',
    input: { id: '1', reading: { ticketNo: '2000', grossLbs: 50_000 } },
  });
  expect(draft()).toMatchObject({ ticketNo: '2000', grossLbs: 50_000, testWeight: 57 });
  expect(draft()).toMatchObject({ buyerId: null, crop: null, tareLbs: null, netLbs: null, dockagePct: null });
  expect([draft().netBushels, Object.keys(draft().aiFields)]).toEqual([null, ['ticketNo', 'grossLbs']]);
});

test('what was typed is in doubt when a later photo clearly shows something else', async () => {
  const { farm, draft, doubts } = await draftOf({ ticketNo: '1187' });
  await farm.must(editTicket('1', { moisturePct: 18.8, testWeight: 57, tareLbs: 27_060, netBushels: 900 }));
  const reading = { ...CLEAR, testWeight: 51, confidence: { testWeight: 0.5 } };
  await farm.must({ name: 'ticket.read', input: { id: '1', reading } });
  expect([draft().moisturePct, doubts()]).toEqual([18.8, ['moisturePct', 'netBushels']]);
  expect(doubtsOf(readingOn(draft(), ['moisturePct', 'netBushels']), TODAY)).toEqual({});
  await farm.must(editTicket('1', { moisturePct: 18.5 }));
  expect(doubts()).toEqual(['netBushels']);
});
