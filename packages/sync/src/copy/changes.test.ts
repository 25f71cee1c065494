import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rowsOf, shareTicketIds, type Changes } from './changes';
import { packRows } from './columns';

it('gives back exactly the rows that were packed, whatever their text', () => {
  const page = fc.uniqueArray(fc.uuid(), { minLength: 90, maxLength: 260 }).chain((ids) => {
    const around = fc.tuple(fc.string(), fc.constantFrom(...ids), fc.string()).map((parts) => parts.join(''));
    const text = fc.oneof(around, fc.constantFrom(...ids), fc.uuid(), fc.string(), fc.constant(null));
    const row = fc.record({
      id: text,
      bushels: fc.constant(7),
      crop: fc.constantFrom('a', null, 0),
      note: fc.array(fc.nat()),
    });
    return fc.record({
      tickets: fc.constant(ids.map((id) => ({ id, photoKey: `tickets/${id}.jpg` }))),
      movements: fc.array(row, { size: 'medium' }),
    });
  });

  fc.assert(
    fc.property(page, ({ tickets, movements }) => {
      const changes: Changes = {
        tickets: { rows: packRows('tickets', tickets) },
        movements: { rows: packRows('movements', movements) },
      };
      shareTicketIds(changes);
      const received = JSON.parse(JSON.stringify(changes));
      expect(rowsOf(received, 'tickets')).toMatchObject(tickets);
      expect(rowsOf(received, 'movements')).toMatchObject(movements);
      if (tickets.length >= 100)
        expect(JSON.stringify(received.tickets).split(tickets[0]!.id)).toHaveLength(2);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('keeps a field that the first row lacks', () => {
  const rows = packRows('tickets', [{ id: 'old' }, { id: 'new', note: 'Wet' }]);
  expect(rowsOf(JSON.parse(JSON.stringify({ tickets: { rows } })), 'tickets')).toMatchObject([
    { note: null },
    { note: 'Wet' },
  ]);
});
