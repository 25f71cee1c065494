import { WHOLE_PHOTO } from '@grain/reader';

import { moveCorner, nearestCorner } from './crop-corners';

test('a touch takes the nearest corner, and cannot drag it off the photo', () => {
  const corner = nearestCorner(WHOLE_PHOTO, { x: 0.8, y: 0.7 });
  expect(moveCorner(WHOLE_PHOTO, corner, { x: 1.4, y: 0.7 })[2]).toEqual({ x: 1, y: 0.7 });
});

test('a move that would fold or collapse the crop is not made', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: 0.9, y: 0.9 })).toBe(WHOLE_PHOTO);
  expect(moveCorner(WHOLE_PHOTO, 0, { x: 1, y: 0 })).toBe(WHOLE_PHOTO);
});
