import { deadlinesOf } from '@grain/ledger';
import { addBuyer, addContract, addTicket, OWNER, TestFarm } from '@grain/ledger/testing';
import { strFromU8 } from 'fflate';
import { expect, test } from 'vitest';
import { writeFile } from '../files/write-file';
import { writeCalendar } from './calendar';
import { depositJournal } from './deposits';

test('a check over two crops is one balanced entry, a write-off is none, and a name stays text', async () => {
  const farm = new TestFarm();
  await farm.must(addBuyer('coop', '=Smith, "Sons"'));
  await farm.must(addContract('c'));
  await farm.must(addContract('b', { crop: 'soybeans', pricePerBu: 10 }));
  await farm.must(addTicket('1', { contractId: 'c' }));
  await farm.must(addTicket('2', { contractId: 'b', crop: 'soybeans', netBushels: 400 }));
  const lines = [
    { saleId: 'contract:c', ticketId: '1', deductions: [{ kind: 'drying', amount: 100.1 }] },
    { saleId: 'contract:b', ticketId: '2', dollars: 3990, deductions: [{ kind: 'discount', amount: -8 }] },
  ];
  const deductionLines = [{ kind: 'checkoff', amount: 25 }];
  const check = { buyerId: 'coop', date: '2026-10-14', method: 'Check', reference: '007', amount: 6122.9 };
  await farm.must({ name: 'check.record', input: { id: 'k', ...check, lines, deductionLines } });
  const lost = { id: 'w', saleId: 'contract:b', dollars: 10, reason: 'Too small' };
  await farm.must({ name: 'sale.writeOff', input: lost });

  let text = '';
  for await (const piece of writeFile(await depositJournal(farm, {}), 'csv')) text += strFromU8(piece);
  const [heading, ...rows] = text.trim().split('\r\n');
  const number = /^GT-\w{12}/.exec(rows[0])?.[0];
  const row = (account: string, amounts: string) =>
    `${number},10/14/2026,${account},"'=Smith, ""Sons"" Check 007",${amounts}`;
  expect(heading).toBe('Journal No.,Journal Date,Account Name,Description,Debits,Credits');
  expect(rows.sort()).toEqual([
    row('Checking', '6122.9,'),
    row('Grain Deductions:Checkoff', '25,'),
    row('Grain Deductions:Discount', ',8'),
    row('Grain Deductions:Drying', '100.1,'),
    row('Grain Sales:Corn', ',2250'),
    row('Grain Sales:Soybeans', ',3990'),
  ]);
  expect((await depositJournal(farm, { from: '2026-10-15' })).items).toEqual([]);
});

test('the calendar has an all-day event for each deadline, with no dollars, and a name stays text', async () => {
  const farm = new TestFarm();
  await farm.must(addBuyer('coop', 'A;B\rEND:VEVENT'));
  await farm.must(addContract('c'));
  await farm.must(addTicket('1', { unitPrice: 4.5 }));
  const deadlines = await deadlinesOf(farm, OWNER, '2026-10-12');
  const text = strFromU8(writeCalendar(deadlines, 'farm', new Date('2026-10-12T15:00:00Z')));
  expect(text.split(/[\r\n]+/).filter((line) => /^(UID|DT|SUMMARY|END:VEVENT)/.test(line))).toEqual([
    'UID:check:coop:2026-10-26@farm',
    'DTSTAMP:20261012T150000Z',
    'DTSTART;VALUE=DATE:20261026',
    'DTEND;VALUE=DATE:20261027',
    'SUMMARY:Check due from A\\;B END:VEVENT',
    'END:VEVENT',
    'UID:delivery:c@farm',
    'DTSTAMP:20261012T150000Z',
    'DTSTART;VALUE=DATE:20261031',
    'DTEND;VALUE=DATE:20261101',
    'SUMMARY:Last day to haul corn on c to A\\;B END:VEVENT',
    'END:VEVENT',
  ]);
  expect(text).not.toContain('2,250');
});
