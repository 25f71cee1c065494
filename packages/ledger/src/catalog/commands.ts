import type { z } from 'zod';
import { setBaseMoisture } from '../bins/dry-bushels';
import { deleteBin, saveBin } from '../bins/save-bin';
import { voidMovement } from '../bins/void-movement';
import { saveBooks } from '../books/close-books';
import { priceContract, rollContract, undoPricing } from '../contracts/price-contract';
import { deleteContract, saveContract } from '../contracts/save-contract';
import { forgetImport, recordImport } from '../imports/record-import';
import type { CommandDefinition, Fields } from '../kernel/command';
import type { TableName } from '../kernel/tables';
import { saveLesson } from '../lessons/save-lesson';
import { saveBuyer, saveCrop } from '../lists/save-item';
import { correctLot, correctSpotSale, undoLot } from '../money/change-sale';
import { correctPayment, dismissPaymentFlags, recordPayment, voidPayment } from '../money/record-payment';
import { attachCheckPhoto, correctCheck, recordCheck, voidCheck } from '../money/save-check';
import { sellStored } from '../money/sell-stored';
import { recordSettlement } from '../money/settlement';
import { writeOff } from '../money/write-off';
import { saveField } from '../plantings/save-field';
import { saveOwner } from '../plantings/save-owner';
import { copyPlantings, deletePlanting, savePlanting } from '../plantings/save-planting';
import { confirmMember, removeMember, updateMember } from '../team/commands';
import { deleteTerms, saveTerms } from '../terms/save-terms';
import { moveGrain } from '../tickets/early-draws';
import { ticketIntoBin } from '../tickets/into-bin';
import { changePhoto } from '../tickets/photos';
import { readTicket } from '../tickets/read-ticket';
import { saveTicket } from '../tickets/save-ticket';
import { deleteTicket, unvoidTicket, voidTicket } from '../tickets/void-ticket';
import { deleteBuyer, mergeBuyer } from './buyers';
import { dismissFlags } from './dismiss-flags';
import { mergeCrop, mergeField } from './fields-and-crops';

/** Every way that a farm's records change. */
export const COMMANDS = {
  'ticket.save': saveTicket,
  'ticket.read': readTicket,
  'ticket.changePhoto': changePhoto,
  'ticket.intoBin': ticketIntoBin,
  'ticket.void': voidTicket,
  'ticket.unvoid': unvoidTicket,
  'ticket.delete': deleteTicket,
  'ticket.dismissFlags': dismissFlags('tickets', 'member'),
  'lesson.save': saveLesson,
  'bin.save': saveBin,
  'bin.delete': deleteBin,
  'bin.dismissFlags': dismissFlags('bins', 'owner'),
  'bin.move': moveGrain,
  'movement.void': voidMovement,
  'contract.save': saveContract,
  'contract.price': priceContract,
  'contract.roll': rollContract,
  'contract.undoPricing': undoPricing,
  'contract.delete': deleteContract,
  'contract.dismissFlags': dismissFlags('contracts', 'finance'),
  'stored.sell': sellStored,
  'lot.correct': correctLot,
  'lot.undo': undoLot,
  'lot.dismissFlags': dismissFlags('lots', 'finance'),
  'sale.correct': correctSpotSale,
  'sale.writeOff': writeOff,
  'check.record': recordCheck,
  'check.correct': correctCheck,
  'check.void': voidCheck,
  'check.attachPhoto': attachCheckPhoto,
  'check.dismissFlags': dismissFlags('checks', 'finance'),
  'payment.record': recordPayment,
  'payment.correct': correctPayment,
  'payment.void': voidPayment,
  'payment.dismissFlags': dismissPaymentFlags,
  'settlement.record': recordSettlement,
  'buyer.save': saveBuyer,
  'buyer.merge': mergeBuyer,
  'buyer.delete': deleteBuyer,
  'buyer.dismissFlags': dismissFlags('buyers', 'finance'),
  'crop.save': saveCrop,
  'crop.merge': mergeCrop,
  'crop.setBase': setBaseMoisture,
  'crop.dismissFlags': dismissFlags('crops', 'finance'),
  'field.save': saveField,
  'field.merge': mergeField,
  'field.dismissFlags': dismissFlags('fields', 'finance'),
  'owner.save': saveOwner,
  'owner.dismissFlags': dismissFlags('owners', 'finance'),
  'planting.save': savePlanting,
  'planting.copyForward': copyPlantings,
  'planting.delete': deletePlanting,
  'planting.dismissFlags': dismissFlags('plantings', 'finance'),
  'books.save': saveBooks,
  'lateChange.dismissFlags': dismissFlags('lateChanges', 'owner'),
  'terms.save': saveTerms,
  'terms.delete': deleteTerms,
  'terms.dismissFlags': dismissFlags('terms', 'finance'),
  'import.record': recordImport,
  'import.forget': forgetImport,
  'member.update': updateMember,
  'member.remove': removeMember,
  'member.confirm': confirmMember,
};

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]['input']>;

/** What a command carries beside its input. */
interface Envelope {
  /** The codes of the warnings that its person has said yes to. */
  confirm?: readonly string[];
  /** Its record as they saw it, with blanks left out. `conflicts.ts` says what for. */
  seen?: Fields;
  /** Values of an edit that are not among its changes, because they must give way. Each that loses is flagged. */
  yielding?: Fields;
}

export type Command<Name extends CommandName = CommandName> = {
  [N in Name]: { name: N; input: CommandInput<N> } & Envelope;
}[Name];

/** A command as it comes off the wire or out of storage, before anything has checked it. */
export interface UncheckedCommand extends Envelope {
  name: string;
  input?: unknown;
}

export function definitionOf(name: string): CommandDefinition | undefined {
  return Object.hasOwn(COMMANDS, name) ? COMMANDS[name as CommandName] : undefined;
}

/** For an edit of a record that is already there: each key of its changes, with the field that it sets. */
export function editedBy({
  name,
  input,
}: UncheckedCommand): [key: string, field: string | null][] | undefined {
  const definition = definitionOf(name);
  const { isNew, changes } = Object(input) as { isNew?: unknown; changes?: unknown };
  if (definition?.kind !== 'edit' || isNew === true) return undefined;
  return Object.keys(Object(changes)).map((key) => [key, definition.writes.get(key) ?? null]);
}

/** Every record that a command needs, its own included. One that does not parse needs none. */
export function referencesOf({ name, input }: UncheckedCommand): { table: TableName; id: string }[] {
  const definition = definitionOf(name);
  const parsed = definition?.input.safeParse(input).data;
  if (!definition || !parsed) return [];
  const others = Object.entries(definition.refersTo(parsed)).flatMap(([table, ids]) =>
    (ids ?? []).flatMap((id) => (id ? [{ table: table as TableName, id }] : [])),
  );
  return [{ table: definition.table, id: parsed.id }, ...others];
}
