import { expect, test } from 'vitest';
import { addContract, addTicket, editTicket, move } from '../testing';
import { type Command, editedBy, referencesOf } from './commands';
import { projectCommand } from './project';

test('an edit names the fields that it sets, and a create or a pricing sets none', () => {
  const edit = editTicket('t', { note: 'Wet', unitPrice: 4, hasPhoto: true, odd: 1 } as never);
  expect(editedBy(edit)).toEqual([
    ['note', 'note'],
    ['unitPrice', 'allocations'],
    ['hasPhoto', null],
    ['odd', null],
  ]);
  expect(editedBy(addTicket('t'))).toBeUndefined();
  expect(editedBy({ name: 'contract.price', input: { id: 'c', changes: { basis: 1 } } })).toBeUndefined();
});

test('a command refers to the records that it names, and not to words in its note', () => {
  const named = (command: Command) => referencesOf(command).map(({ table, id }) => `${table} ${id}`);
  const split = [{ contractId: 'c', bushels: 100 }, { kind: 'storage' }];
  expect(named(editTicket('t', { binId: 'b', allocations: split, note: 'was on old-bin' }))).toEqual([
    'tickets t',
    'bins b',
    'contracts c',
  ]);
  expect(named({ name: 'payment.record', input: { id: 'p', saleId: 'spot:t:1', amount: 5 } })).toEqual([
    'payments p',
    'tickets t',
  ]);
});

test('without finance, a sent command keeps only what is on the allow-list', () => {
  const allocations = [{ kind: 'spot', bushels: 100, unitPrice: 4.5, premium: 0.1 }];
  const priced = editTicket('t', {
    note: 'Wet',
    hasPhoto: true,
    unitPrice: 4.5,
    allocations,
    haul: 60,
  } as never);
  expect(projectCommand(priced)).toStrictEqual(
    editTicket('t', { note: 'Wet', hasPhoto: true, allocations: [{ kind: 'spot', bushels: 100 }] }),
  );
  expect(projectCommand(addContract('c'))).toBeUndefined();
  for (const open of [addTicket('t'), move('m', { binId: 'b', type: 'in', bushels: 5 })])
    expect(projectCommand(open)).toStrictEqual(open);
});
