import { bushelsOnContract, type CommandInput, type FarmReader, type WarningCode } from '@grain/ledger';

import { useAddNewNames } from '@/features/lists';
import { useScanner } from '@/features/scan';
import { useCommand, useFarm, useTrack } from '@/features/session';
import { ask, type StatusTarget } from '@/ui';

import { overfillOffer } from './overfill';
import { type PartValues, sized } from './part-values';
import { changedNames, editOf, newTicketOf, reviewOf, type TicketValues } from './ticket-values';
import type { TicketForm } from './use-ticket-form';

interface Settled {
  allocations: PartValues[];
  confirm: WarningCode[];
}

/** Someone who goes straight to Save still gets the offer for a contract's last load. Undefined if they back out. */
async function settleOverfill(
  farm: FarmReader,
  { form, figured, ticket, sharing }: TicketForm,
): Promise<Settled | undefined> {
  const { allocations } = form.values;
  const last = sized(allocations, sharing.keptBu).at(-1);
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

/** `typed` is the form as it stands, and `values` is the same with an id for each new name. */
function inputOf(
  { ticket, figured, untyped, isReview }: TicketForm,
  typed: TicketValues,
  values: TicketValues,
  isStored: boolean,
): CommandInput<'ticket.save'> {
  const { id, status } = ticket;
  if (isReview && !isStored) return { id, isNew: true, changes: newTicketOf(values, figured) };
  if (isReview) return { id, isNew: false, ...reviewOf(values, changedNames(typed, untyped), ticket) };
  // Giving its status asks for a deleted ticket to be saved again.
  return { id, isNew: false, changes: { ...editOf(values, untyped), ...(!isStored && { status }) } };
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
  const scanner = useScanner();
  // A Draft that someone else deleted while it was open here is saved afresh.
  const isUnstored = async (id: string): Promise<boolean> => !(await records.farm.get('tickets', id));

  return {
    async save(open, helpers) {
      const { form, ticket, seen } = open;
      const settled = await settleOverfill(records.farm, open);
      if (!settled) return false;
      const { allocations, confirm } = settled;
      if (allocations !== form.values.allocations) void form.setFieldValue('allocations', allocations, false);
      const typed = { ...form.values, allocations };
      const values = await addNewNames(typed, helpers);
      if (!values) return false;

      const input = inputOf(open, typed, values, !(await isUnstored(ticket.id)));
      const { ok } = await run({ name: 'ticket.save', input, confirm, seen: seen() }, helpers);
      if (!ok) return false;
      track('ticket_saved');
      scanner.learnFrom(ticket.id, ticket);
      return true;
    },

    async keepDraft({ form, ticket: { id }, untyped, seen }) {
      const typed = await addNewNames(editOf(form.values, untyped), UNSHOWN);
      if (!typed) return false;
      const isNew = await isUnstored(id);
      const changes = { ...(isNew && { status: 'draft', date: form.values.date }), ...typed };
      // Its review will ask about a twin.
      return (
        await run(
          { name: 'ticket.save', input: { id, isNew, changes }, confirm: ['duplicate'], seen: seen() },
          UNSHOWN,
        )
      ).ok;
    },
  };
}
