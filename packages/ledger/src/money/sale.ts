/** Sales are derived, never typed: one for each contract, and one for each spot part of a ticket. */
import { priceOf } from '../contracts/progress';
import type { Delivery } from '../deliveries/records';
import { sourceOfSale } from '../deliveries/sale-id';
import type { FarmReader } from '../kernel/farm-reader';
import { DECIMALS, multiply, subtract, sumOf } from '../values/exact';
import { paidBushels } from './coverage';
import type { Payment, Sale } from './records';

export type SaleTerms = Pick<Sale, 'id' | 'contractId' | 'buyerId' | 'crop' | 'pricePerBu'>;

export interface SaleFacts {
  terms: SaleTerms;
  /** Oldest first. */
  deliveries: Delivery[];
  /** Oldest first, without the void ones. */
  payments: Payment[];
}

async function termsOf(farm: FarmReader, id: string): Promise<SaleTerms | undefined> {
  const source = sourceOfSale(id);
  if (!source) return undefined;
  if ('contractId' in source) {
    const contract = await farm.get('contracts', source.contractId);
    if (!contract) return undefined;
    return {
      id,
      contractId: contract.id,
      buyerId: contract.buyerId,
      crop: contract.crop,
      pricePerBu: priceOf(contract),
    };
  }
  const ticket = await farm.get('tickets', source.ticketId);
  const part = ticket?.allocations.find((part) => part.id === source.partId && part.kind === 'spot');
  // A payment outlives the part that it paid for, and the stored sale remembers the terms.
  if (!part || !ticket?.buyerId || !ticket.crop || ticket.status === 'draft') return farm.get('sales', id);
  return { id, contractId: null, buyerId: ticket.buyerId, crop: ticket.crop, pricePerBu: part.unitPrice };
}

/** Undefined when the id names no contract or spot load. */
export async function saleFacts(farm: FarmReader, saleId: string): Promise<SaleFacts | undefined> {
  const terms = await termsOf(farm, saleId);
  if (!terms) return undefined;
  const deliveries = await farm.range('deliveries', { index: 'byDestination', key: [saleId] });
  const payments = await farm.range('payments', { index: 'bySale', key: [saleId] });
  return { terms, deliveries, payments: payments.filter((payment) => payment.status === 'recorded') };
}

/** Money is rounded here, once for a sale and never ticket by ticket. */
export function valueOf(bushels: number, pricePerBu: number | null): number | null {
  return pricePerBu === null ? null : multiply(bushels, pricePerBu, DECIMALS.dollars);
}

function statusOf(balance: number | null): Sale['status'] {
  if (balance === null) return 'unpriced';
  return balance > 0 ? 'owed' : balance < 0 ? 'overpaid' : 'paid';
}

function paidTicketIdsOf({ terms, deliveries, payments }: SaleFacts): string[] {
  const source = sourceOfSale(terms.id);
  // Any money on a spot sale is for its one load, whether or not that has a price yet.
  if (source && 'ticketId' in source) return payments.length > 0 ? [source.ticketId] : [];
  return [...paidBushels(deliveries, payments, terms.pricePerBu).keys()];
}

/** Undefined until the sale has a reviewed ticket or a payment. */
export function figureSale(facts: SaleFacts): Sale | undefined {
  const { terms, deliveries, payments } = facts;
  const date = (deliveries[0] ?? payments[0])?.date;
  if (!date) return undefined;
  const { id, contractId, buyerId, crop, pricePerBu } = terms;
  const bushels = sumOf(deliveries, (delivery) => delivery.bushels);
  // A spot load that is gone will never be priced, so an advance on it is simply overpaid.
  const amountDue = bushels === 0 && !contractId ? 0 : valueOf(bushels, pricePerBu);
  const paid = sumOf(payments, (payment) => payment.amount);
  const deductions = sumOf(payments, (payment) => payment.deductions);
  const balance = amountDue === null ? null : subtract(amountDue, paid, deductions);
  return {
    id,
    contractId,
    buyerId,
    crop,
    date,
    bushels,
    pricePerBu,
    amountDue,
    paid,
    deductions,
    balance,
    ticketIds: [...new Set(deliveries.map((delivery) => delivery.ticketId))],
    paidTicketIds: paidTicketIdsOf(facts),
    status: statusOf(balance),
  };
}
