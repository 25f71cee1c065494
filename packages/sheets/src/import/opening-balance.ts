import { idFor } from './row-ids';

export const OPENING_NOTE = 'Opening balance';

/** A contract has at most one ticket that stands for the loads hauled before the farm began keeping them here. */
export function openingTicketId(contractId: string): string {
  return idFor('opening ticket', contractId);
}

export function openingCountId(binId: string): string {
  return idFor('opening count', binId);
}
