import { expect, test } from 'vitest';
import { textOf } from '../fields/line';
import { placeText } from './placed-words';

test('pasted text keeps its rows and columns, whether set out with tabs or spaces', () => {
  const { lines } = placeText('Ticket\tNet Bu\r\n\n7001    958.00');
  expect(lines.map(({ glyphs }) => textOf(glyphs))).toEqual(['Ticket', 'Net Bu', '7001', '958.00']);
  const [ticket, heading, , bushels] = lines.map(({ strip }) => strip);
  expect(heading!.spine).toEqual(ticket!.spine);
  expect(bushels!.left).toBe(heading!.left);
  expect(bushels!.spine[0]).toBeGreaterThan(heading!.spine[0]! + heading!.height);
});
