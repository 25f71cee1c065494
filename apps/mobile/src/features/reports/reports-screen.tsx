import { may, type Permission } from '@grain/ledger';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Equal from 'lucide-react-native/icons/equal';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Tractor from 'lucide-react-native/icons/tractor';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';

import { Guarded } from '@/features/frame/guarded';
import { useFarm } from '@/features/session';
import { type Glyph, Panel, Row, Screen, useIsWide } from '@/ui';

import { OnLatest, type Opening } from './choices';
import {
  BuyersView,
  CashView,
  LandlordView,
  MarketView,
  PositionView,
  ProductionView,
  TieOutView,
  TodayView,
} from './report-views';

interface Entry {
  name: string;
  title: string;
  purpose: string;
  icon: Glyph;
  needs: Permission;
  view: (opening: Opening) => ReactElement;
}

const REPORTS: Entry[] = [
  {
    name: 'position',
    title: 'Grain position',
    purpose: 'For the banker: what was held and promised on any date',
    icon: Landmark,
    needs: 'member',
    view: PositionView,
  },
  {
    name: 'market',
    title: 'Marketing position',
    purpose: 'Expected, sold and left to sell, for each crop year',
    icon: ChartBar,
    needs: 'member',
    view: MarketView,
  },
  {
    name: 'harvest',
    title: 'A day of harvest',
    purpose: 'Loads, bushels and moisture, by field and by truck',
    icon: Tractor,
    needs: 'member',
    view: TodayView,
  },
  {
    name: 'cash',
    title: 'Cash received',
    purpose: 'For taxes: each calendar year, with deductions by kind',
    icon: Banknote,
    needs: 'finance',
    view: CashView,
  },
  {
    name: 'production',
    title: 'Production and yield',
    purpose: 'For crop insurance: by field, unit and load',
    icon: Wheat,
    needs: 'member',
    view: ProductionView,
  },
  {
    name: 'landlord',
    title: 'Landlord’s statement',
    purpose: 'The share, what was delivered and what is still due',
    icon: Handshake,
    needs: 'member',
    view: LandlordView,
  },
  {
    name: 'buyers',
    title: 'What buyers really paid',
    purpose: 'Cash for each scale bushel, and days to pay',
    icon: Scale,
    needs: 'finance',
    view: BuyersView,
  },
  {
    name: 'tie-out',
    title: 'Bushel tie-out',
    purpose: 'Opening, in, out and adjusted, down to what is on hand',
    icon: Equal,
    needs: 'member',
    view: TieOutView,
  },
];

export function ReportsScreen(): ReactElement {
  const { member } = useFarm();
  return (
    <Screen title="Reports" width="form" back={useIsWide() ? false : undefined}>
      <Panel rows testID="reports">
        {REPORTS.filter(({ needs }) => may(member, needs)).map(({ name, title, purpose, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={title}
            detail={purpose}
            onPress={() => router.push(`/reports/${name}`)}
          />
        ))}
      </Panel>
    </Screen>
  );
}

export function NamedReportScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  const { member } = useFarm();
  const entry = REPORTS.find((report) => report.name === name);
  if (!entry) return <Redirect href="/reports" />;
  return (
    <Guarded needs={entry.needs}>
      {/* A report that was worked out with the finance permission must not outlast it. */}
      <OnLatest key={`${name} ${may(member, 'finance')}`} title={entry.title} view={entry.view} />
    </Guarded>
  );
}
