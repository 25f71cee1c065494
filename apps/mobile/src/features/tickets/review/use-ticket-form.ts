import { allCrops, blankTicket, type Ticket } from '@grain/ledger';
import { type FormikContextType, type FormikHelpers, useFormik } from 'formik';
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';

import { useFarm, useFarmQuery, useToday } from '@/features/session';

import { type Sharing, sharingOf } from './shares';
import { suggest } from './suggestions';
import { changedNames, figureValues, rebase, type TicketValues, valuesOf } from './ticket-values';
import { useSeen } from './use-seen';

export interface TicketForm {
  form: FormikContextType<TicketValues>;
  /** As the farm has it, or blank while a new ticket is not stored. */
  ticket: Ticket;
  /** As it would be saved. */
  figured: Ticket;
  sharing: Sharing;
  /** What the form would hold if nobody had typed: the ticket, and what is suggested for its blanks. */
  untyped: TicketValues;
  /** The ticket as the person has seen it, for a save to carry. */
  seen: () => Ticket;
  /** A Draft or a new ticket, as opposed to an edit. It stays so while the screen closes after Save. */
  isReview: boolean;
}

export const TicketFormContext = createContext<TicketForm | null>(null);

export function useOpenTicket(): TicketForm {
  const open = use(TicketFormContext);
  if (!open) throw new Error('useOpenTicket is for the parts of the ticket form');
  return open;
}

type Save = (open: TicketForm, helpers: FormikHelpers<TicketValues>) => Promise<void>;

/** A late reading, a new suggestion or someone else's edit changes only the fields that this person has not. */
export function useTicketForm(id: string, stored: Ticket | null, save: Save): TicketForm {
  const userId = useFarm().member.id;
  const today = useToday();
  const [blank] = useState(() => blankTicket(id, { createdBy: userId, entry: 0, updatedAt: '' }));
  const ticket = stored ?? blank;
  const [isReview] = useState(ticket.status === 'draft');
  // Only a ticket typed from nothing starts on today. A date that could not be read stays blank.
  const [first] = useState(() => ({ ...valuesOf(ticket), ...(!stored && { date: today }) }));
  const crops = useFarmQuery(allCrops, []);

  function figure(values: TicketValues): ReturnType<typeof figureValues> {
    const crop = crops?.find(({ id: cropId }) => cropId === values.crop);
    return figureValues(ticket, values, crop?.standardLbsPerBu ?? null);
  }
  const formik: FormikContextType<TicketValues> = useFormik({
    initialValues: first,
    validate: (values) => figure(values).problems,
    // Every draw figures the ticket anyway, and Formik's own checking would draw the form twice for each key.
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: (_values, helpers) => save(open, helpers),
  });
  const { ticket: figured, problems } = figure(formik.values);

  const { buyerId, crop, date } = figured;
  const suggested = useFarmQuery(
    async (farm) => (isReview ? suggest(farm, { draft: ticket, load: figured, userId, today }) : undefined),
    [ticket, buyerId, crop, date, today],
  );
  const { allocations, cropYear } = formik.values;
  const { netBushels, binId, fieldId, ignoresShares } = figured;
  const sharing = useFarmQuery(
    (farm) => sharingOf(farm, allocations, figured, ticket),
    [ticket, allocations, cropYear, crop, date, netBushels, binId, fieldId, ignoresShares],
  );
  const untyped: TicketValues = {
    ...(stored ? valuesOf(stored) : first),
    ...suggested?.values,
  };

  const followed = useRef<TicketValues>(first);
  const follow = useEffectEvent(() => {
    const before = followed.current;
    if (isEqual(before, untyped)) return;
    followed.current = untyped;
    formik.setFormikState((state) => ({ ...state, values: rebase(state.values, before, untyped) }));
  });
  useEffect(() => follow());

  const typedNames = changedNames(formik.values, untyped);
  const seen = useSeen(ticket, figured, typedNames);
  const form = { ...formik, errors: problems, dirty: typedNames.length > 0 };
  const open: TicketForm = {
    form,
    ticket,
    figured,
    sharing: sharing?.shares.length
      ? sharing
      : { cropYear: sharing?.cropYear ?? null, shares: [], keptBu: netBushels },
    untyped,
    seen,
    isReview,
  };
  return open;
}
