import { HIGHLIGHT_BELOW, READ_FIELDS } from '@grain/ledger';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import type { FarmHints, TicketFields } from '../reading';
import { type Drawing, drawnLoad, drawnTicket, PRICE, SPROUTS } from '../testing/drawn-ticket';
import { fixture, realPlatform } from '../testing/node-reader';
import { createTicketReader } from '../ticket-reader';
import { hintsAfter } from './hints-after';
import { weigh } from './second-opinion';
import { runsOf, wordsOf } from './words';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 60_000 });

const reader = createTicketReader(realPlatform());
const [FIRST, SECOND, THIRD, FOURTH] = [0, 1, 2, 3].map(drawnLoad) as [
  TicketFields,
  TicketFields,
  TicketFields,
  TicketFields,
];

/** The hints once one more ticket is saved, as `saved` says and whatever its paper prints. */
async function afterSaving(hints: FarmHints, printed: TicketFields, drawing: Drawing = {}, saved = printed) {
  const form = await reader.learn(await drawnTicket(printed, drawing), saved, hints);
  return { ...hints, saved: [{ ...saved, ...(form && { form }) }, ...(hints.saved ?? [])] };
}

async function judge(hints: FarmHints, printed: TicketFields, drawing?: Drawing) {
  const reading = await reader.read(await drawnTicket(printed, drawing), { hints });
  const wrong = READ_FIELDS.filter((field) => reading[field] !== printed[field]);
  const highlighted = READ_FIELDS.filter((field) => (reading.confidence[field] ?? 1) < HIGHLIGHT_BELOW);
  const invented = wrong.filter((field) => reading[field] !== null && !highlighted.includes(field));
  return { reading, wrong, highlighted, invented };
}

let afterOne: FarmHints;
let afterTwo: FarmHints;
beforeAll(async () => {
  afterOne = await hintsAfter(reader, [{ photo: await drawnTicket(FIRST), fields: FIRST }], '2025-10-20');
  afterTwo = await afterSaving(afterOne, SECOND, { drop: 0.15 });
});

describe('after two saved tickets', () => {
  test('fields that first sight cannot know are read, though the printer missed by over half a row', async () => {
    expect((await judge({}, THIRD)).wrong).toContain('dockagePct');
    expect(await judge(afterTwo, THIRD, { drop: -0.55 })).toMatchObject({ wrong: [], highlighted: [] });
  });

  test('another crop and a new contract are read from the paper, and an empty box stays empty', async () => {
    const beans = { ...THIRD, crop: 'soybeans', moisturePct: 12.1, netBushels: 922.33, contractNo: '773106' };
    expect((await judge(afterTwo, beans)).wrong).toEqual([]);
    expect(await judge(afterTwo, { ...THIRD, contractNo: null })).toMatchObject({
      wrong: [],
      highlighted: [],
    });
  });

  test('figures that break the sum or the buyer’s rule are given as printed', async () => {
    const misprint = await judge(afterTwo, { ...THIRD, netLbs: 55_840 });
    expect(misprint.invented).toEqual([]);
    expect(misprint.highlighted).toEqual(expect.arrayContaining(['grossLbs', 'tareLbs', 'netLbs']));
    expect((await judge(afterTwo, { ...THIRD, netBushels: THIRD.netBushels! - 3 })).wrong).toEqual([]);
  });

  test('a buyer with the same form is not taken for this one, and any other form reads as it did', async () => {
    const { reading } = await judge(afterTwo, { ...THIRD, buyer: 'Walnut Ridge Grain' });
    expect(reading.buyer).toBe('Walnut Ridge Grain');
    const other = fixture('clear-corn');
    expect(await reader.read(other, { hints: { saved: afterTwo.saved } })).toEqual(await reader.read(other));
  });

  test('a crop that is only part of the buyer’s name does not make a list of crops', async () => {
    const printed = { ...FIRST, buyer: 'Wheatland Elevator' };
    const form = await reader.learn(await drawnTicket(printed), printed);
    expect(form!.listsCrops).toBe(false);
    expect(form!.places.filter(({ field }) => field === 'crop')).toHaveLength(1);
  });

  test('a third is learned, and then a ticket that was read right adds nothing', async () => {
    const afterFour = await afterSaving(await afterSaving(afterTwo, THIRD), FOURTH);
    expect(afterFour.saved.map(({ form }) => form !== undefined)).toEqual([false, true, true, true]);
  });
});

describe('no harm is done by', () => {
  test.each(['rows', 'columns'] as const)('a form whose %s were exchanged', async (revision) => {
    expect((await judge(afterTwo, THIRD, { revision })).invented).toEqual([]);
  });

  test('a changed form, once two of its tickets are saved', async () => {
    const changed = { revision: 'rows' } as const;
    const relearned = await afterSaving(await afterSaving(afterTwo, THIRD, changed), FOURTH, changed);
    expect((await judge(relearned, FIRST, changed)).wrong).toEqual([]);
  });

  test('a ticket saved with other figures from its paper, under the wrong buyer', async () => {
    const mixedUp = { ...SECOND, dockagePct: SPROUTS, ticketNo: SECOND.contractNo, buyer: 'Riverside Co-op' };
    for (const before of [{}, afterOne]) {
      expect((await judge(await afterSaving(before, SECOND, {}, mixedUp), THIRD)).invented).toEqual([]);
    }
  });

  describe('a ticket saved with its tare and net exchanged', () => {
    const exchanged = { ...SECOND, tareLbs: SECOND.netLbs, netLbs: SECOND.tareLbs };
    // As heavy as that one, and with bushels that follow no rule, so that they cannot tell the two apart.
    const alike = { ...SECOND, ticketNo: '48240', netBushels: 880 };

    test('though the next load is as heavy', async () => {
      const alone = await afterSaving({}, SECOND, {}, exchanged);
      expect((await judge(alone, alike)).invented).toEqual([]);
    });

    test('which a ticket that was saved right overrules', async () => {
      const { reading, invented } = await judge(await afterSaving(afterOne, SECOND, {}, exchanged), alike);
      expect(reading).toMatchObject({ tareLbs: alike.tareLbs, netLbs: alike.netLbs });
      expect(invented).toEqual([]);
    });
  });

  test('a place in dispute that first sight only guesses at', () => {
    const moisturePct = { value: 17.5, confidence: 0.99, doubt: 'disputed' } as const;
    const known = { fields: { moisturePct }, placed: [], missed: [], newFigures: [], isMetric: false };
    const confidenceWith = (confidence) =>
      weigh('moisturePct', known, { value: 17.5, confidence })!.confidence;
    expect(confidenceWith(0.3)).toBeLessThan(HIGHLIGHT_BELOW);
    expect(confidenceWith(0.95)).toBeGreaterThan(HIGHLIGHT_BELOW);
  });

  test('a ticket saved with the photo of another', async () => {
    expect(await reader.learn(await drawnTicket(FIRST), SECOND)).toBeNull();
  });
});

describe('what is learned holds no price', () => {
  test('from a ticket that prints one', () => {
    const { marks, places } = afterOne.saved![0]!.form!;
    const words = [...marks, ...places.flatMap(({ label }) => label ?? [])].map((mark) => mark.words);
    expect(words).toContain('PRICE');
    expect(words.join('')).toMatch(/^[A-Z]+$/);
  });

  test.each([
    [`Price $${PRICE}`, 'PRICE'],
    ['Bid lO.SO', 'BID'],
    ['Sold at four fifty', 'SOLDAT'],
  ])('nor one that is misread or spelled out: %s', (printed, kept) => {
    const glyphs = [...printed].map((char, x) => ({ char, x, sure: 1 }));
    expect(wordsOf(runsOf(glyphs))).toBe(kept);
  });
});
