// Redraws the app's icons from the mark: npm run icons -w @grain/mobile
import sharp from 'sharp';

import { MARK_SHAPES } from '../src/ui/mark-shapes';
import { palettes } from '../src/ui/tokens';

const ICONS = [
  { file: 'assets/icon.png', pixels: 1024, margin: 24, solid: true },
  // Android and maskable web icons may be cut to a circle, so they keep wider margins.
  { file: 'assets/mark.png', pixels: 1024, margin: 50, solid: false },
  { file: 'public/icon-192.png', pixels: 192, margin: 24, solid: true },
  { file: 'public/icon-512.png', pixels: 512, margin: 34, solid: true },
];

for (const { file, pixels, margin, solid } of ICONS) {
  const side = 100 + 2 * margin;
  const paths = MARK_SHAPES.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">${paths}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(solid && { background: palettes.light.steel })
    .png({ compressionLevel: 9 })
    .toFile(file);
}
