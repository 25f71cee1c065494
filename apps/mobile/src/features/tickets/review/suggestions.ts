import { type FarmReader, suggestContract, suggestSource, type Ticket, withFarmNames } from '@grain/ledger';

import { newName } from '@/features/lists';

import { partValuesOf } from './part-values';
import type { TicketValues } from './ticket-values';

export interface Suggestions {
  values: Partial<TicketValues>;
}

interface Situation {
  draft: Ticket;
  /** The load as the form now has it. */
  load: Pick<Ticket, 'buyerId' | 'crop' | 'date'>;
  userId: string;
  today: string;
}

/** Names that the farm lacked when the photo was read. The Draft before this one may have added them since. */
async function printedNames(farm: FarmReader, draft: Ticket): Promise<Partial<TicketValues>> {
  const { buyerId, crop, aiFields } = await withFarmNames(farm, draft);
  const unlisted = !buyerId && !aiFields.buyerId && aiFields.buyer?.value;
  return {
    ...(buyerId && { buyerId }),
    ...(unlisted && { buyerId: newName(String(unlisted)) }),
    ...(crop && { crop }),
  };
}

/** What a Draft's blanks are offered, so that a good read needs no typing. Nothing is stored until Save. */
export async function suggest(
  farm: FarmReader,
  { draft, load, userId, today }: Situation,
): Promise<Suggestions> {
  const values = await printedNames(farm, draft);
  const [part, second] = draft.allocations;
  if (!load.crop) return { values };

  const isSaid = draft.source ?? draft.binId ?? draft.fieldId;
  const from = isSaid ? draft : await suggestSource(farm, { userId, crop: load.crop, today });
  values.source = from.source ?? '';
  values.binId = from.binId ?? '';
  values.fieldId = from.fieldId ?? '';

  const printed = part?.contractId ? await farm.get('contracts', part.contractId) : undefined;
  const isOpen = printed ? printed.crop !== load.crop : part?.kind === 'storage';
  if (part && !second && isOpen) {
    const contractId = (await suggestContract(farm, load))?.id ?? null;
    values.allocations = [partValuesOf({ ...part, kind: contractId ? 'contract' : 'storage', contractId })];
  }
  return { values };
}
