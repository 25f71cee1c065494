import { countOf, findTickets, formatNumber, formatTwoDecimals, type TicketTotals } from '@grain/ledger';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';

import { ExportButton } from '@/features/export';
import { useFarmPages } from '@/features/session';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Screen,
  type Sort,
  Text,
  useHasTables,
  useIsWide,
  withParams,
} from '@/ui';
import { sorted } from '@/ui/list/columns';

import { HeldDraws } from './held-draws';
import { TicketFilters } from './ticket-filters';
import { useTicketListing } from './ticket-listing';
import { useAllMatching } from './use-all-matching';
import { useTicketFilter } from './use-ticket-filter';
import { WaitingDrafts } from './waiting-drafts';

function describeTotals({ loads, netBushels, moisturePct }: TicketTotals): string {
  const moisture = moisturePct === null ? '' : ` · ${formatNumber(moisturePct)}% moisture`;
  return `${countOf(loads, 'load')} · ${formatTwoDecimals(netBushels)} bu${moisture}`;
}

function NoTickets(): ReactElement {
  return (
    <EmptyState
      icon={ReceiptText}
      title="No tickets yet"
      message="Scan a scale ticket and its numbers are read for you. You can also type one in, or bring in a spreadsheet."
    >
      <Button label="Type one in" onPress={() => router.push('/tickets/new')} />
      <Button kind="quiet" label="Import a spreadsheet" onPress={() => router.push('/import?kind=tickets')} />
    </EmptyState>
  );
}

export const TicketsScreen = withParams<Record<string, unknown>>(function TicketsScreen({ params }) {
  const isWide = useIsWide();
  const isTable = useHasTables();
  const filtering = useTicketFilter(params);
  const { filter, isFiltered, clear } = filtering;
  const [sort, setSort] = useState<Sort>();
  const { items, more } = useFarmPages((farm, limit) => findTickets(farm, filter, { limit }), [filter]);
  const { tickets: all, totals } =
    useAllMatching(items && (isTable || isFiltered) ? filter : undefined) ?? {};
  const listing = useTicketListing({ totals });
  const ordered = useMemo(
    () => all && sort && sorted(all, listing.columns, sort),
    [all, sort, listing.columns],
  );
  const addTicket = { label: 'New ticket', icon: Plus, onPress: () => router.push('/tickets/new') };

  return (
    <Screen
      title="Tickets"
      scroll={false}
      mainAction={{ label: 'Scan', icon: ScanLine, size: 'main', onPress: () => router.push('/scan') }}
      actions={
        <>
          <ExportButton name="Tickets" table="tickets" rows={(farm) => findTickets(farm, filter)} />
          {isWide ? (
            <Button kind="steel" size="small" {...addTicket} />
          ) : (
            <IconButton onSteel {...addTicket} />
          )}
        </>
      }
    >
      <List
        {...listing}
        items={ordered ?? items}
        onMore={ordered ? undefined : more}
        sort={sort}
        onSort={setSort}
        header={
          <>
            <HeldDraws />
            <WaitingDrafts />
            {(isFiltered || items?.length !== 0) && <TicketFilters {...filtering} />}
            {!isTable && totals && totals.loads > 0 && (
              <Text variant="caption" tabular testID="totals">
                {describeTotals(totals)}
              </Text>
            )}
          </>
        }
        empty={
          isFiltered ? (
            <EmptyState icon={SearchX} title="No tickets match" message="Try other words, or fewer filters.">
              <Button label="Show all tickets" onPress={clear} />
            </EmptyState>
          ) : (
            <NoTickets />
          )
        }
      />
    </Screen>
  );
});
