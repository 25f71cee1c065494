import { input, type TicketFilter } from '@grain/ledger';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

const NO_FILTERS = { search: '', status: '', crop: '', buyerId: '', from: '', to: '', flagged: '' };
const STATUSES = ['draft', 'reviewed', 'void'] as const;

/** The filters as typed. Each is also a parameter of the address, so that other screens can link to a part of the list. */
export type FilterTexts = typeof NO_FILTERS;

export interface TicketFiltering {
  texts: FilterTexts;
  filter: TicketFilter;
  isFiltered: boolean;
  change: (changes: Partial<FilterTexts>) => void;
  clear: () => void;
}

function textsIn(params: Record<string, unknown>): FilterTexts {
  const given = Object.keys(NO_FILTERS).filter((name) => typeof params[name] === 'string');
  return { ...NO_FILTERS, ...Object.fromEntries(given.map((name) => [name, params[name]])) };
}

function filterOf({ search, status, crop, buyerId, from, to, flagged }: FilterTexts): TicketFilter {
  const day = (text: string): string | undefined => (text && input.day.safeParse(text).data) || undefined;
  return {
    search: search.trim() || undefined,
    status: STATUSES.find((known) => known === status),
    crop: crop || undefined,
    buyerId: buyerId || undefined,
    from: day(from),
    to: day(to),
    flagged: flagged !== '' || undefined,
  };
}

export function useTicketFilter(params: Record<string, unknown>): TicketFiltering {
  const linked = textsIn(params);
  // The search is held here as well, since a text box cannot wait for the router between keys.
  const [search, setSearch] = useState({ linked: linked.search, typed: linked.search });
  if (search.linked !== linked.search) setSearch({ linked: linked.search, typed: linked.search });
  // It joins the address when the list is left, so that a link to another part of the list ends it.
  const navigation = useNavigation();
  const keepSearch = useEffectEvent(() => {
    if (search.typed !== linked.search) navigation.setParams({ search: search.typed || undefined } as never);
  });
  useEffect(() => navigation.addListener('blur', () => keepSearch()), [navigation]);
  const texts = { ...linked, search: search.typed };
  const key = JSON.stringify(filterOf(texts));
  const filter = useMemo(() => JSON.parse(key) as TicketFilter, [key]);

  function change({ search: typed, ...others }: Partial<FilterTexts>): void {
    if (typed !== undefined) setSearch({ ...search, typed });
    const given = Object.entries(others).map(([name, text]) => [name, text || undefined]);
    if (given.length > 0) router.setParams(Object.fromEntries(given));
  }
  return { texts, filter, isFiltered: key !== '{}', change, clear: () => change(NO_FILTERS) };
}
