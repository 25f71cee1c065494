import { expect, test } from 'vitest';
import { StoredTables } from '../step';
import { harvest } from './harvest';

const ticket = (id: string, date: string, fields: object = {}) => ({
  ...{ id, date, status: 'reviewed', crop: 'corn', cropYear: 2025, binId: null, fieldId: null },
  allocations: [{ id: '1', kind: 'storage' }],
  ...fields,
});

function upgraded(...tickets: ReturnType<typeof ticket>[]) {
  const tables = new StoredTables();
  const binned = {
    id: 'in',
    type: 'in',
    status: 'applied',
    crop: 'corn',
    date: '2025-10-10',
    changeBu: 8000,
  };
  tables.set('movements', [{ ...binned, cropYear: 2025 }]);
  tables.set('crops', [{ id: 'x', name: 'Oats' }]);
  tables.set('fields', [{ id: 'creek', acres: 80, landlord: 'Creek Trust', landlordSharePct: 40 }]);
  tables.set('tickets', tickets);
  harvest.rows!(tables);
  return tables;
}

test('a load with no bin stays harvest, unless it was hauled out of season while a bin held its crop', () => {
  const tables = upgraded(
    ticket('harvest', '2025-10-20'),
    ticket('march', '2026-03-10'),
    ticket('beans', '2026-03-10', { crop: 'soybeans' }),
  );
  expect(tables.get('tickets').map(({ source }) => source)).toEqual(['field', null, 'field']);
});

test('July’s oats move to their own year, and a year that was chosen stays', () => {
  const oats = { crop: 'x', fieldId: 'creek' };
  const tables = upgraded(
    ticket('usual', '2026-07-20', oats),
    ticket('chosen', '2026-07-20', { ...oats, cropYear: 2024 }),
  );
  expect(tables.get('tickets')).toMatchObject([
    { cropYear: 2026, isCropYearChosen: false, ignoresShares: true },
    { cropYear: 2024, isCropYearChosen: true },
  ]);
  const terms = { acres: 80, shares: [{ ownerId: 'landlord-creektrust', pct: 40 }] };
  expect(tables.get('plantings')).toMatchObject([
    { cropYear: 2026, ...terms },
    { cropYear: 2024, ...terms },
  ]);
});
