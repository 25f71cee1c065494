import { formatBushels, itemsOf, OWN, type Owner, type OwnerBalance, ownerBalances } from '@grain/ledger';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { useFarmQuery } from '@/features/session';
import { Button, Panel, Row } from '@/ui';

import { EntriesScreen, type EntrySheetProps } from './entries-screen';
import { OwnerSheet } from './owner-sheet';
import { harvestName, type Names, useNames } from './use-names';

function describeBalances(balances: OwnerBalance[], names: Names): string {
  const lines = balances.map((balance) => {
    const grain = `${formatBushels(Math.abs(balance.bushels))} bu of ${harvestName(balance, names)}`;
    return balance.bushels < 0 ? `Has had ${grain} over their share` : grain;
  });
  return lines.join('\n') || 'No grain on hand';
}

function OwnerEntrySheet({ entry, onClose }: EntrySheetProps<Owner>): ReactElement {
  function openStatement(): void {
    onClose();
    router.push(`/reports/landlord?owner=${entry?.id}`);
  }
  return (
    <OwnerSheet entry={entry} onClose={onClose}>
      {entry && <Button label="Open their statement" onPress={openStatement} />}
    </OwnerSheet>
  );
}

export function OwnersScreen(): ReactElement {
  const names = useNames();
  const owners = useFarmQuery((farm) => itemsOf(farm, 'owners'), []);
  const balances = useFarmQuery(ownerBalances, []);
  const balanceOf = (id: string | null): string =>
    balances
      ? describeBalances(
          balances.filter(({ ownerId }) => ownerId === id),
          names,
        )
      : '';
  return (
    <EntriesScreen
      title="Owners"
      table="owners"
      actions={<ExportButton name="Owners" table="owners" rows={(farm) => itemsOf(farm, 'owners')} />}
      addLabel="Add owner"
      entries={owners}
      detailOf={({ id, isOurs }) => `${isOurs ? 'Ours\n' : ''}${balanceOf(id)}`}
      sheet={OwnerEntrySheet}
      empty={{
        icon: Handshake,
        title: 'All the grain is your own',
        message: 'Add a landlord, a family member or your LLC, and then give them a share of a planting.',
      }}
    >
      {Boolean(owners?.length) && (
        <Panel rows>
          <Row title={OWN.name} detail={balanceOf(null)} />
        </Panel>
      )}
    </EntriesScreen>
  );
}
