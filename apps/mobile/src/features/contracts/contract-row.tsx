import { type Contract, formatBushels, leftToDeliverBu } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { Figure, Inline, Row, Stack, Text } from '@/ui';

import { ContractBar, type Hauling, paceOf } from './contract-bar';
import { ContractStatus } from './contract-status';
import { formatWindow, openContract, TYPE_NAMES } from './contract-words';

interface ContractRowProps {
  contract: Contract;
  hauling: Hauling;
  /** Only what a driver needs to choose the next load. */
  brief?: boolean;
}

export function ContractRow({ contract, hauling, brief }: ContractRowProps): ReactElement {
  const { contractNo, buyerId, crop, type, bushels, deliveredBu, status } = contract;
  const names = useNames();
  const pace = paceOf(contract, hauling);

  return (
    <Row
      title={`${contractNo} · ${names.buyer(buyerId)}`}
      detail={`${names.crop(crop)} · ${TYPE_NAMES[type]}${brief ? '' : `\n${formatWindow(contract)}`}`}
      onPress={() => openContract(contract)}
      testID="contract-row"
    >
      <Stack gap="xs">
        {status === 'open' && (
          <Figure value={formatBushels(leftToDeliverBu(contract))} unit="bu remaining" size="medium" />
        )}
        <ContractBar contract={contract} hauling={hauling} />
        <Inline spread gap="xs">
          {pace ? <Text variant="caption">{pace}</Text> : null}
          {!brief && (
            <Text variant="secondary" tabular>
              {formatBushels(deliveredBu)} of {formatBushels(bushels)} bu delivered
            </Text>
          )}
        </Inline>
      </Stack>
      {!brief && <ContractStatus contract={contract} today={hauling.today} />}
    </Row>
  );
}
