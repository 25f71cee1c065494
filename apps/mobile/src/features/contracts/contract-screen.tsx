import { type Contract, contractSaleId, formatBushels, leftToDeliverBu, priceOf } from '@grain/ledger';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';

import { History } from '@/features/history';
import { useNames, WithRecord } from '@/features/lists';
import { SalePayments } from '@/features/payments';
import { useMay } from '@/features/session';
import { FlagNotice } from '@/features/sync/flag-notice';
import { Button, Columns, Figure, Later, Panel, Screen, Stack, Text, useIsWide } from '@/ui';

import { ContractBar, type Hauling, paceOf, useHauling } from './contract-bar';
import { ContractPricings } from './contract-pricings';
import { ContractStatus } from './contract-status';
import { ContractTerms } from './contract-terms';
import { ContractTickets } from './contract-tickets';
import { ContractUpkeep } from './contract-upkeep';
import { PriceSheet } from './price-sheet';

interface PartProps {
  contract: Contract;
  hauling: Hauling;
}

function Progress({ contract, hauling }: PartProps): ReactElement {
  const pace = paceOf(contract, hauling);
  return (
    <Panel testID="contract-progress">
      <Stack gap="sm">
        <Figure value={formatBushels(leftToDeliverBu(contract))} unit="bu remaining" size="hero" />
        <ContractBar contract={contract} hauling={hauling} height={28} />
        <Text color="muted" tabular>
          {formatBushels(contract.deliveredBu)} of {formatBushels(contract.bushels)} bu delivered
        </Text>
        {pace ? <Text variant="strong">{pace}</Text> : null}
        <ContractStatus contract={contract} today={hauling.today} />
      </Stack>
    </Panel>
  );
}

function ContractDetail({ contract }: { contract: Contract }): ReactElement {
  const { id } = contract;
  const names = useNames();
  const hauling = useHauling();
  const seesMoney = useMay('finance');
  const isWide = useIsWide();
  const [isPricing, setPricing] = useState(false);
  const mayPrice = seesMoney && priceOf(contract) === null;
  const upkeep = (
    <Later>
      <History table="contracts" id={id} />
      <ContractUpkeep contract={contract} />
    </Later>
  );
  return (
    <Screen
      title={contract.contractNo}
      subtitle={names.buyer(contract.buyerId)}
      actions={
        seesMoney && (
          <Button
            kind="steel"
            size="small"
            label="Edit"
            icon={Pencil}
            onPress={() => router.push(`/contracts/${id}/edit`)}
          />
        )
      }
      mainAction={
        mayPrice ? { label: 'Set the price', icon: Tag, onPress: () => setPricing(true) } : undefined
      }
    >
      <FlagNotice flags={contract.flags} dismiss={{ name: 'contract.dismissFlags', input: { id } }} />
      <Columns min={isWide ? 280 : 900}>
        <Stack>
          <Progress contract={contract} hauling={hauling} />
          <ContractTerms contract={contract} />
          {seesMoney && <ContractPricings contract={contract} />}
          {isWide && upkeep}
        </Stack>
        <Stack>
          <Later>
            <SalePayments saleId={contractSaleId(id)} />
            <ContractTickets contract={contract} />
          </Later>
        </Stack>
      </Columns>
      {!isWide && upkeep}
      {isPricing && seesMoney && <PriceSheet contract={contract} onClose={() => setPricing(false)} />}
    </Screen>
  );
}

export function ContractScreen(): ReactElement {
  return <WithRecord table="contracts">{(contract) => <ContractDetail contract={contract} />}</WithRecord>;
}
