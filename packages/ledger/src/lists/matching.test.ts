import { expect, test } from 'vitest';
import { TestFarm } from '../testing';
import { matchCrop, plainCropName } from './crop-names';
import { nearestBuyer } from './match-buyer';

test.each(
  Object.entries({
    Corn: ['YC', '#2 Yellow Corn', 'U.S. No. 2 corn', 'Corn 2025'],
    Soybeans: ['YSB', 'beans', 'Soy Beans', 'Non-GMO soybean'],
    Wheat: ['HRW', '#1 CWRS', 'SRW', 'HRS wheat', 'Hard Red Winter Wheat'],
    Milo: ['grain sorghum', 'YGS'],
    undefined: ['Sweet corn', 'Corn/Beans'],
    Popcorn: ['Popcorn'],
    Buckwheat: ['Buckwheat'],
    'Dry beans': ['Pinto beans', 'Dry beans', 'No. 1 dry beans'],
  }),
)('spellings of %s', (name, spellings) => {
  expect(spellings.map((spelling) => String(plainCropName(spelling)))).toEqual(spellings.map(() => name));
});

test('a farm’s crop is found by any of its names, and its own name comes first', async () => {
  const farm = new TestFarm();
  for (const name of ['Sorghum', 'Durum', 'Pinto beans'])
    await farm.must({
      name: 'crop.save',
      input: { id: name.slice(0, 5), isNew: true, changes: { name, standardLbsPerBu: 56 } },
    });
  const found = await Promise.all(
    ['YGS', 'milo', 'durum', 'HRW', 'Navy beans'].map((name) => matchCrop(farm, name)),
  );
  expect(found.map((crop) => crop?.name)).toEqual(['Sorghum', 'Sorghum', 'Durum', 'Wheat', undefined]);
});

test.each([
  ['RIVERSIDE COOP, LLC', { name: 'Riverside Co-op', match: 'same' }],
  ['Riverslde Co-op', { name: 'Riverside Co-op', match: 'misspelt' }],
  ['ADM Decatur', { name: 'ADM', match: 'like' }],
  ['Prairie Grain 3', { name: 'Prairie Grain 1', match: 'like' }],
  ['CHS', undefined],
])('the buyer nearest to %s', (printed, nearest) => {
  expect(nearestBuyer(printed, ['Riverside Co-op', 'ADM', 'Prairie Grain 1', 'Prairie Grain 2'])).toEqual(
    nearest,
  );
});
