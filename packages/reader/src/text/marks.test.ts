import { expect, test } from 'vitest';
import { nodePlatform } from '../node';
import { WHOLE_PHOTO } from '../photo';
import { markedWord } from './marks';
import { loadModels } from './models';
import { preparePicture } from './picture';

const platform = nodePlatform({ threads: 1 });
const run = await loadModels(platform);
const VIEW = { corners: WHOLE_PHOTO, width: 800, height: 200 };
const WORDS = [100, 300, 500, 700].map((left) => ({
  left,
  right: left + 80,
  y: 100,
  height: 30,
  clearFrom: 0,
}));

/** Four boxes, of which the third is printed heavier than the rest. */
async function markedIn(pen: string): ReturnType<typeof markedWord> {
  const boxes = WORDS.map(
    ({ left }, at) =>
      `<rect x="${left - 32}" y="90" width="20" height="20" stroke-width="${at === 2 ? 3 : 2}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="200" fill="none" stroke="#222">${boxes.join('')}${pen}</svg>`;
  const picture = await preparePicture(run, await platform.decodeImage(Buffer.from(svg)));
  return markedWord(picture, VIEW, WORDS);
}

test('a thin tick is found beside a box that has more ink', async () => {
  const marked = await markedIn('<path d="M268 98 l9 11 l18 -24" stroke-width="1.5"/>');
  expect(marked?.word).toBe(WORDS[1]);
});

test('ink alone is never a sure mark', async () => {
  expect((await markedIn(''))?.sure).toBeLessThan(0.8);
});
