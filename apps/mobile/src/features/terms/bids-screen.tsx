import {
  allCrops,
  type Bid,
  compareBids,
  exact,
  formatDollars,
  formatTwoDecimals,
  input,
  itemsOf,
  type NetBid,
} from '@grain/ledger';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery, useKept, useToday } from '@/features/session';
import { Chip, Columns, EmptyState, Input, Panel, Row, Screen, Select, Stack, Text } from '@/ui';

import { useTriedLoad } from './use-tried-load';

const BID = input.price('The bid');
const HAUL = input.dollars('The haul', 0);

function workingOf({ bushels, gross, charges, haul }: NetBid): string {
  const costs = Object.entries({ drying: charges.drying, discounts: charges.discount, haul })
    .filter(([, dollars]) => dollars > 0)
    .map(([name, dollars]) => ` − ${formatDollars(dollars)} ${name}`);
  return `${formatTwoDecimals(bushels)} bu, ${formatDollars(gross)}${costs.join('')}`;
}

function Ranking({ bids, crop }: { bids: NetBid[]; crop: string }): ReactElement {
  const names = useNames();
  const [best] = bids;
  const markOf = ({ net, hasTerms }: NetBid): ReactElement => {
    if (!hasTerms) return <Chip tone="warning" label="No terms, so its charges are not counted" />;
    const behind = exact.subtract(best?.net ?? net, net);
    return behind > 0 ? (
      <Chip label={`${formatDollars(behind)} less`} />
    ) : (
      <Chip tone="good" label="Nets most" />
    );
  };
  return (
    <Panel title="What the load nets" rows testID="ranking">
      {bids.map((bid) => (
        <Row
          key={bid.buyerId}
          title={names.buyer(bid.buyerId)}
          detail={workingOf(bid)}
          value={formatDollars(bid.net)}
          onPress={
            bid.hasTerms
              ? undefined
              : () => router.push({ pathname: '/settings/terms/new', params: { buyerId: bid.buyerId, crop } })
          }
        >
          {markOf(bid)}
        </Row>
      ))}
    </Panel>
  );
}

/** Today's bids, less each buyer's shrink and charges and the haul. */
export function BidsScreen(): ReactElement {
  const today = useToday();
  const lists = useFarmQuery(
    async (farm) => ({ buyers: await itemsOf(farm, 'buyers'), crops: await allCrops(farm) }),
    [],
  );
  const [crop, setCrop] = useState('corn');
  const { load, fields } = useTriedLoad({ scaleBushels: '1,000' }, ['testWeight']);
  // A bid is stale by tomorrow, and a haul is not.
  const [prices, setPrices] = useState<Partial<Record<string, string>>>({});
  const [hauls, setHauls] = useKept('hauls');

  const rows = (lists?.buyers ?? [])
    .filter(({ archived }) => !archived)
    .map(({ id, name }) => {
      const [price, haul] = [prices[`${crop} ${id}`] ?? '', hauls[id] ?? ''];
      return { id, name, price, haul, readPrice: BID.safeParse(price), readHaul: HAUL.safeParse(haul) };
    });
  const bids = rows.flatMap(({ id, readPrice, readHaul }): Bid | [] =>
    readPrice.data && readHaul.success
      ? { buyerId: id, pricePerBu: readPrice.data, haul: readHaul.data ?? 0 }
      : [],
  );
  const ranked = useFarmQuery(
    async (farm) => (load ? compareBids(farm, { ...load, crop, date: today }, bids) : []),
    [JSON.stringify([load, bids]), crop, today],
  );

  return (
    <Screen title="Where it nets most">
      <Columns min={340}>
        <Stack>
          <Panel title="The load">
            <Select
              label="Crop"
              options={(lists?.crops ?? [])
                .filter(({ archived }) => !archived)
                .map(({ id, name }) => ({ value: id, label: name }))}
              value={crop}
              onChange={setCrop}
            />
            {fields}
          </Panel>
          {rows.map(({ id, name, price, haul, readPrice, readHaul }) => (
            <Panel key={id} title={name} testID={`bid-${name}`}>
              <Columns min={130} gap="sm">
                <Input
                  label="Today’s bid"
                  suffix="$/bu"
                  value={price}
                  error={readPrice.error?.issues[0]?.message}
                  input={{ inputMode: 'decimal' }}
                  onChange={(text) => setPrices({ ...prices, [`${crop} ${id}`]: text })}
                />
                <Input
                  label="Haul, a load"
                  suffix="$"
                  value={haul}
                  error={readHaul.error?.issues[0]?.message}
                  input={{ inputMode: 'decimal' }}
                  onChange={(text) => setHauls({ ...hauls, [id]: text })}
                />
              </Columns>
            </Panel>
          ))}
        </Stack>
        {ranked?.length ? (
          <Stack>
            <Ranking bids={ranked} crop={crop} />
            <Text variant="secondary">Before checkoff, which is much the same wherever you sell.</Text>
          </Stack>
        ) : (
          <EmptyState
            icon={Store}
            title={rows.length > 0 ? 'Type today’s bids' : 'No buyers yet'}
            message="Each buyer’s bid is put against its shrink, its drying and the haul. The highest bid does not always win."
          />
        )}
      </Columns>
    </Screen>
  );
}
