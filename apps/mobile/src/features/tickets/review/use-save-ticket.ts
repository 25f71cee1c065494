import { bushelsOnContract, type FarmReader, type WarningCode } from '@grain/ledger';

import { useAddNewNames } from '@/features/lists';
import { useCommand, useFarm, useTrack } from '@/features/session';
import { ask, type StatusTarget } from '@/ui';

import { overfillOffer } from './overfill';
import { type PartValues, sized } from './part-values';
import { editOf, reviewOf } from './ticket-values';
import type { TicketForm } from './use-ticket-form';

interface Settled {
  allocations: PartValues[];
  confirm: WarningCode[];
}

/** Someone who goes straight to Save still gets the offer for a contract's last load. Undefined if they back out. */
async function settleOverfill(
  farm: FarmReader,
  { form, figured, ticket }: TicketForm,
): Promise<Settled | undefined> {
  const { allocations } = form.values;
  const last = sized(allocations, figured.netBushels).at(-1);
  const isMore = last?.contractId && last.bushels > bushelsOnContract(ticket, last.contractId);
  const offer = isMore && (await overfillOffer(farm, allocations, figured, ticket));
  if (!offer) return { allocations, confirm: [] };
  return ask<Settled>({
    title: 'More than the contract',
    message: offer.message,
    choices: [
      ...offer.choices.map((choice) => ({
        label: choice.label,
        value: { allocations: choice.allocations, confirm: [] },
      })),
      { label: `Leave it all on ${offer.contractNo}`, value: { allocations, confirm: ['over_delivery'] } },
    ],
  });
}

// Keeping a Draft is not the form's Save, and must not lift its guard.
const UNSHOWN: StatusTarget = { setStatus: () => undefined };

interface Saving {
  /** Reviews a Draft or saves an edit, and answers whether it went through. */
  save: (open: TicketForm, helpers: StatusTarget) => Promise<boolean>;
  /** Stores what was typed without reviewing it. */
  keepDraft: (open: TicketForm) => Promise<boolean>;
}

export function useSaveTicket(): Saving {
  const { records } = useFarm();
  const run = useCommand();
  const addNewNames = useAddNewNames();
  const track = useTrack();
  // A Draft that someone else deleted while it was open here is saved afresh.
  const isUnstored = async (id: string): Promise<boolean> => !(await records.farm.get('tickets', id));

  return {
    async save(open, helpers) {
      const { form, figured, untyped, isReview } = open;
      const settled = await settleOverfill(records.farm, open);
      if (!settled) return false;
      const { allocations, confirm } = settled;
      if (allocations !== form.values.allocations) void form.setFieldValue('allocations', allocations, false);
      const values = await addNewNames({ ...form.values, allocations }, helpers);
      if (!values) return false;

      const { id } = figured;
      const changes = isReview ? reviewOf(values, figured) : editOf(values, untyped);
      const input = { id, isNew: isReview && (await isUnstored(id)), changes };
      const { ok } = await run({ name: 'ticket.save', input, confirm }, helpers);
      if (ok) track('ticket_saved');
      return ok;
    },

    async keepDraft({ form, ticket: { id }, untyped }) {
      const typed = await addNewNames(editOf(form.values, untyped), UNSHOWN);
      if (!typed) return false;
      const isNew = await isUnstored(id);
      const changes = { ...(isNew && { status: 'draft', date: form.values.date }), ...typed };
      // Its review will ask about a twin.
      return (
        await run({ name: 'ticket.save', input: { id, isNew, changes }, confirm: ['duplicate'] }, UNSHOWN)
      ).ok;
    },
  };
}
