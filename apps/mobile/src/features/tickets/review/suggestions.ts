import {
  type FarmReader,
  findCrop,
  matchBuyer,
  suggestContract,
  suggestSource,
  type Ticket,
} from '@grain/ledger';

import { newName } from '@/features/lists';

import { partValuesOf } from './part-values';
import type { TicketValues } from './ticket-values';

export interface Suggestions {
  values: Partial<TicketValues>;
  /** The printed name is only like one of the farm's buyers. */
  isBuyerGuessed?: boolean;
}

interface Situation {
  draft: Ticket;
  /** The load as the form now has it. */
  load: Pick<Ticket, 'buyerId' | 'crop' | 'date'>;
  userId: string;
  today: string;
}

/** Names that the farm lacked when the photo was read. The Draft before this one may have added them since. */
async function printedNames(farm: FarmReader, { aiFields, buyerId, crop }: Ticket): Promise<Suggestions> {
  const buyerName = !buyerId && !aiFields.buyerId && aiFields.buyer?.value;
  const cropName = !crop && aiFields.cropName?.value;
  const match = buyerName ? await matchBuyer(farm, String(buyerName)) : undefined;
  const found = cropName ? await findCrop(farm, String(cropName)) : undefined;
  return {
    values: {
      ...(buyerName && { buyerId: match?.buyer.id ?? newName(String(buyerName)) }),
      ...(found && { crop: found.id }),
    },
    isBuyerGuessed: match?.sure === false,
  };
}

/** What a Draft's blanks are offered, so that a good read needs no typing. Nothing is stored until Save. */
export async function suggest(
  farm: FarmReader,
  { draft, load, userId, today }: Situation,
): Promise<Suggestions> {
  const { values, isBuyerGuessed } = await printedNames(farm, draft);
  const [part, second] = draft.allocations;
  if (!load.crop) return { values, isBuyerGuessed };

  const source = await suggestSource(farm, { userId, crop: load.crop, today });
  values.binId = draft.binId ?? source.binId ?? '';
  values.fieldId = draft.fieldId ?? source.fieldId ?? '';

  const printed = part?.contractId ? await farm.get('contracts', part.contractId) : undefined;
  const isOpen = printed ? printed.crop !== load.crop : part?.kind === 'storage';
  if (part && !second && isOpen) {
    const contractId = (await suggestContract(farm, load))?.id ?? null;
    values.allocations = [partValuesOf({ ...part, kind: contractId ? 'contract' : 'storage', contractId })];
  }
  return { values, isBuyerGuessed };
}
