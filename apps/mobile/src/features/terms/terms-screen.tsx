import {
  type BuyerTerms,
  formatDay,
  formatNumber,
  formatPrice,
  type Rates,
  type Shrink,
  showPlain,
  type Terms,
  termsByBuyer,
} from '@grain/ledger';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { useNames } from '@/features/lists';
import { useFarmQuery, useMay, useToday } from '@/features/session';
import { PendingMark } from '@/features/sync';
import { EmptyState, Panel, Row, Screen, Text } from '@/ui';

/** A member without finance has no rates, so theirs tells only the shrink. */
function describe(terms: Shrink & Partial<Rates>): string {
  const { baseMoisturePct, shrinkPctPerPoint, shrinkTiers, dryingPerPoint, dryingTiers } = terms;
  const discounts = [terms.testWeightTiers, terms.damageTiers, terms.foreignMaterialTiers];
  const parts = [
    baseMoisturePct && `base ${formatNumber(baseMoisturePct)}%`,
    shrinkPctPerPoint !== null && `shrink ${formatNumber(shrinkPctPerPoint)}% a point`,
    shrinkTiers.length > 0 && `shrink ${showPlain('percentTiers', shrinkTiers)}`,
    terms.shrinksWaterOnly && 'water shrink',
    dryingPerPoint
      ? `drying ${formatPrice(dryingPerPoint)} a point`
      : dryingTiers?.length && 'drying by tiers',
    discounts.some((tiers) => tiers?.length) && 'grade discounts',
    terms.checkoffPerBu && `checkoff ${formatPrice(terms.checkoffPerBu)}`,
    terms.checkoffPct && `checkoff ${formatNumber(terms.checkoffPct)}%`,
    terms.storagePerBuPerDay && `storage ${formatPrice(terms.storagePerBuPerDay)} a day`,
  ];
  return showPlain('choice', parts.filter(Boolean).join(' · '));
}

function BuyerPanel({ buyerId, typed, untyped }: BuyerTerms): ReactElement {
  const names = useNames();
  const mayEdit = useMay('finance');
  const add = (crop: string): void =>
    router.push({ pathname: '/settings/terms/new', params: { buyerId, crop } });
  const open = ({ id }: Terms): void => router.push(`/settings/terms/${id}`);
  return (
    <Panel title={names.buyer(buyerId)} rows>
      {typed.map((terms) => (
        <Row
          key={terms.id}
          title={`${names.crop(terms.crop)}, from ${formatDay(terms.from)}`}
          detail={describe(terms)}
          value={<PendingMark table="terms" id={terms.id} compact />}
          onPress={mayEdit ? () => open(terms) : undefined}
        />
      ))}
      {untyped.map(({ crop, shrink }) => (
        <Row
          key={crop}
          title={`${names.crop(crop)}, ${shrink ? 'as its tickets show' : 'no terms yet'}`}
          detail={shrink ? describe(shrink) : 'The shrink is worked out once five wet tickets agree.'}
          onPress={mayEdit ? () => add(crop) : undefined}
        />
      ))}
    </Panel>
  );
}

export function TermsScreen(): ReactElement {
  const today = useToday();
  const buyers = useFarmQuery((farm) => termsByBuyer(farm, today), [today]);
  const add = { label: 'Add terms', icon: Plus, onPress: () => router.push('/settings/terms/new') };
  return (
    <Screen
      title="Buyers’ terms"
      width="form"
      actions={
        <ExportButton name="Terms" table="terms" rows={(farm) => farm.range('terms', { index: 'byDate' })} />
      }
      mainAction={useMay('finance') ? add : undefined}
    >
      {buyers?.length === 0 ? (
        <EmptyState
          icon={Scale}
          title="No terms yet"
          message="With four numbers from a buyer’s discount sheet, each ticket is checked at the scale, and each sale shows the check to expect."
        />
      ) : (
        <Text color="muted">Tickets and checks are held against these. Terms never change a figure.</Text>
      )}
      {buyers?.map((buyer) => (
        <BuyerPanel key={buyer.buyerId} {...buyer} />
      ))}
    </Screen>
  );
}
