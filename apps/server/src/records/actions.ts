import type { CommandName } from '@grain/ledger';

/** A route under a farm that runs one of the ledger's commands, with that command's permission and input. */
export interface Action {
  method: 'POST' | 'PATCH' | 'DELETE';
  /** With `:id` it acts on that record. Without, it creates one, whose id the body may name. */
  path: string;
  command: CommandName;
  summary: string;
}

function saves(path: string, noun: string, command: CommandName): Action[] {
  return [
    { method: 'POST', path, command, summary: `Add a ${noun}` },
    { method: 'PATCH', path: `${path}/:id`, command, summary: `Change a ${noun}` },
  ];
}

function post(path: string, command: CommandName, summary: string): Action {
  return { method: 'POST', path, command, summary };
}

function deletes(path: string, command: CommandName, summary: string): Action {
  return { method: 'DELETE', path: `${path}/:id`, command, summary };
}

export const ACTIONS: Action[] = [
  ...saves('tickets', 'ticket', 'ticket.save'),
  post('tickets/:id/read', 'ticket.read', "Fill a Draft's untyped fields from a reader's result"),
  post(
    'tickets/:id/photo-changes',
    'ticket.changePhoto',
    "Note that a ticket's photo was retaken, cropped or restored",
  ),
  post('tickets/:id/into-bin', 'ticket.intoBin', "Make a Draft from the farm's own scale a load into a bin"),
  post('tickets/:id/void', 'ticket.void', 'Void a ticket'),
  post('tickets/:id/unvoid', 'ticket.unvoid', 'Bring back a void ticket'),
  deletes('tickets', 'ticket.delete', 'Delete a ticket that no payment is tied to'),

  ...saves('bins', 'bin', 'bin.save'),
  deletes('bins', 'bin.delete', 'Delete a bin that has no movements'),
  post('movements', 'bin.move', 'Log a weighed load, or an In, Out, Transfer, Adjust or count'),
  post('movements/:id/void', 'movement.void', 'Void a manual movement'),

  ...saves('contracts', 'contract', 'contract.save'),
  post('contracts/:id/price', 'contract.price', 'Price all of a contract, or some of its bushels'),
  post('contracts/:id/roll', 'contract.roll', 'Move unpriced bushels to another futures month'),
  post('contracts/:id/undo-pricing', 'contract.undoPricing', 'Undo a pricing or a roll'),
  deletes('contracts', 'contract.delete', 'Delete a contract that has no loads or payments'),
  post('holdings/sell', 'stored.sell', 'Sell grain that is at an elevator, oldest loads first'),
  { method: 'PATCH', path: 'lots/:id', command: 'lot.correct', summary: 'Change a sale of stored grain' },
  post('lots/:id/undo', 'lot.undo', 'Undo a sale of stored grain'),
  { method: 'PATCH', path: 'sales/:id', command: 'sale.correct', summary: "Change a spot load's sale" },

  post('checks', 'check.record', 'Record a check, load by load'),
  { method: 'PATCH', path: 'checks/:id', command: 'check.correct', summary: 'Correct a check' },
  post('checks/:id/void', 'check.void', 'Void a check'),
  post('write-offs', 'sale.writeOff', "Let go of a sale's balance, or of one load's"),
  post('payments', 'payment.record', 'Record a payment on one sale'),
  { method: 'PATCH', path: 'payments/:id', command: 'payment.correct', summary: 'Correct a payment' },
  post('payments/:id/void', 'payment.void', 'Void a payment'),
  post('settlements', 'settlement.record', 'Record one check that pays tickets over several sales'),

  ...saves('buyers', 'buyer', 'buyer.save'),
  post('buyers/:id/merge', 'buyer.merge', 'Merge a buyer into another'),
  deletes('buyers', 'buyer.delete', 'Delete a buyer that has no records'),
  ...saves('crops', 'crop', 'crop.save'),
  post('crops/:id/merge', 'crop.merge', 'Merge a crop into another'),
  post('fields/:id/merge', 'field.merge', 'Merge a field into another'),
  post('bases', 'crop.setBase', 'Set the moisture that a crop, named by `id`, is dried to'),
  ...saves('fields', 'field', 'field.save'),
  ...saves('owners', 'grain owner', 'owner.save'),
  ...saves('plantings', 'planting', 'planting.save'),
  post('plantings/copy-forward', 'planting.copyForward', "Copy last year's plantings to a crop year"),
  deletes('plantings', 'planting.delete', 'Delete a planting that has no loads'),
  ...saves('terms', 'set of a buyer’s terms', 'terms.save'),
  deletes('terms', 'terms.delete', 'Delete a set of terms'),
  post('terms/:id/dismiss-flags', 'terms.dismissFlags', 'Clear the flags on a set of terms'),

  ...(
    [
      'ticket',
      'bin',
      'contract',
      'lot',
      'check',
      'payment',
      'buyer',
      'crop',
      'field',
      'owner',
      'planting',
    ] as const
  ).map((noun) => post(`${noun}s/:id/dismiss-flags`, `${noun}.dismissFlags`, `Clear a ${noun}'s flags`)),

  post('lateChanges/:id/dismiss-flags', 'lateChange.dismissFlags', 'Accept a change to a past year'),

  { method: 'PATCH', path: 'members/:id', command: 'member.update', summary: 'Change a role or finance' },
  post('members/:id/confirm', 'member.confirm', 'Let back in a member whom a restore suspended'),
  deletes('members', 'member.remove', 'Remove a member'),
];
