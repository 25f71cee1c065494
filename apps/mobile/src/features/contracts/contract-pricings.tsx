import {
  type Contract,
  describePricing,
  formatBushels,
  formatDay,
  formatDollars,
  formatMonth,
  formatPrice,
  pricingOf,
  standingPricings,
} from '@grain/ledger';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { type ReactElement, useState } from 'react';

import { useCommand } from '@/features/session';
import { Button, confirm, Fact, Panel, Row, space, Stack } from '@/ui';

import { RollSheet } from './roll-sheet';
import { unpricedMonths } from './unpriced-fields';

interface Step {
  id: string;
  title: string;
  date: string;
}

/** The price that was set later in its own terms is undone under the contract's id. */
function stepsOf(contract: Contract): Step[] {
  const steps = standingPricings(contract).map((pricing) => ({
    ...pricing,
    title: describePricing(pricing),
  }));
  const title = steps.length > 0 ? 'The rest priced' : `All ${formatBushels(contract.bushels)} bu priced`;
  return contract.pricedOn ? [...steps, { id: contract.id, title, date: contract.pricedOn }] : steps;
}

/** What is priced, its average and value, and each pricing and roll, which can be undone. */
export function ContractPricings({ contract }: { contract: Contract }): ReactElement {
  const run = useCommand();
  const [isRolling, setRolling] = useState(false);
  const { priced, pricedBu, unpricedBu, averagePrice, value } = pricingOf(contract);
  const mayRoll = unpricedBu > 0 && (contract.type === 'basis' || contract.type === 'hta');

  function detailOf({ id, date }: Step): string {
    const prices = priced
      .filter(({ pricingId }) => (pricingId ?? contract.id) === id)
      .map(({ pricePerBu }) => formatPrice(pricePerBu));
    return [formatDay(date), ...(prices.length > 0 ? [`comes to ${prices.join(' and ')}`] : [])].join(' · ');
  }
  async function undo({ id: pricingId, title }: Step): Promise<void> {
    const message = `${title}. What is due on its loads will be worked out again, and checks stay as they are.`;
    if (await confirm({ title: 'Undo this?', message, yes: 'Undo it', danger: true }))
      await run({ name: 'contract.undoPricing', input: { id: contract.id, pricingId } });
  }

  return (
    <Panel title="Pricing" rows testID="contract-pricings">
      <Fact label="Priced">{`${formatBushels(pricedBu)} of ${formatBushels(contract.bushels)} bu`}</Fact>
      {averagePrice !== null && priced.length > 0 && standingPricings(contract).length > 0 && (
        <Fact label="Average">{formatPrice(averagePrice)}</Fact>
      )}
      {pricedBu > 0 && <Fact label={unpricedBu > 0 ? 'Value so far' : 'Value'}>{formatDollars(value)}</Fact>}
      {unpricedMonths(contract).map(
        ({ futuresMonth, bushels }) =>
          futuresMonth && (
            <Fact
              key={futuresMonth}
              label={`Left on ${formatMonth(futuresMonth)}`}
            >{`${formatBushels(bushels)} bu`}</Fact>
          ),
      )}
      {stepsOf(contract).map((step) => (
        <Row
          key={step.id}
          title={step.title}
          detail={detailOf(step)}
          value={
            <Button label="Undo" spoken={`Undo: ${step.title}`} size="small" onPress={() => undo(step)} />
          }
        />
      ))}
      {mayRoll && (
        <Stack style={{ padding: space.md }}>
          <Button label="Roll to another month" icon={CalendarSync} onPress={() => setRolling(true)} />
        </Stack>
      )}
      {isRolling && <RollSheet contract={contract} onClose={() => setRolling(false)} />}
    </Panel>
  );
}
