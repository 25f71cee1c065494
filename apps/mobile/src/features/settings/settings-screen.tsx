import { may, type Permission } from '@grain/ledger';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wheat from 'lucide-react-native/icons/wheat';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { hostOf } from '@/features/account/addresses';
import { OtherFarms } from '@/features/account/other-farms';
import { SignOutButton } from '@/features/account/sign-out';
import { REPORTS } from '@/features/reports/link';
import { useFarm, useMay, useSession } from '@/features/session';
import { MembersPanel } from '@/features/team/members-panel';
import {
  Button,
  Columns,
  type Glyph,
  Heading,
  Inline,
  Later,
  Panel,
  Row,
  Screen,
  Stack,
  steady,
  Text,
} from '@/ui';

import { BackupPanel } from './backup-panel';
import { BooksPanel } from './books-panel';
import { ChangePasswordSheet } from './change-password-sheet';
import { RenameFarmSheet } from './rename-farm-sheet';

interface Link {
  title: string;
  detail: string;
  icon: Glyph;
  href: string;
  needs?: Permission;
}

const LISTS: Link[] = [
  {
    title: 'Buyers',
    detail: 'Elevators and others who buy your grain',
    icon: Store,
    href: '/settings/buyers',
  },
  {
    title: 'Buyers’ terms',
    detail: 'Shrink, drying, discounts and storage',
    icon: Scale,
    href: '/settings/terms',
  },
  { title: 'Crops', detail: 'Other crops and their lbs/bu', icon: Wheat, href: '/settings/crops' },
  { title: 'Fields', detail: 'Acres, landlords and shares', icon: LandPlot, href: '/settings/fields' },
  {
    title: 'Plantings',
    detail: 'Each year’s crop, expected yield and shares',
    icon: Sprout,
    href: '/settings/plantings',
  },
  {
    title: 'Owners',
    detail: 'Landlords and others, and what is theirs',
    icon: Handshake,
    href: '/settings/owners',
  },
];

const RECORDS: Link[] = [
  { ...REPORTS, href: '/reports' },
  {
    title: 'Import',
    detail: 'Your books from a spreadsheet, or a whole farm',
    icon: Upload,
    href: '/import',
  },
  {
    title: 'Deposits for QuickBooks',
    detail: 'Each check, split by crop and deduction',
    icon: Landmark,
    href: '/payments/deposits',
    needs: 'finance',
  },
  {
    title: 'Download everything',
    detail: 'Every record and photo, in one ZIP',
    icon: Download,
    href: '/settings/export',
    needs: 'owner',
  },
];

const DEVICE: Link[] = [
  {
    title: 'Needs attention',
    detail: 'What waits to sync, and what to fix',
    icon: RefreshCw,
    href: '/attention',
  },
  {
    title: 'Test the reader',
    detail: 'Read a sample ticket and time it',
    icon: ScanLine,
    href: '/settings/reader',
  },
  {
    title: 'Create or join another farm',
    detail: 'One account can work on several',
    icon: Plus,
    href: '/welcome',
  },
];

function Links({ title, links }: { title: string; links: Link[] }): ReactElement {
  const { member } = useFarm();
  return (
    <Panel title={title} rows>
      {links
        .filter(({ needs }) => !needs || may(member, needs))
        .map(({ href, needs: _needs, ...row }) => (
          <Row key={href} {...row} onPress={() => router.push(href)} />
        ))}
    </Panel>
  );
}

export const SettingsScreen = steady(function SettingsScreen(): ReactElement {
  const { farm, member } = useFarm();
  const { serverUrl } = useSession().client;
  const isOwner = useMay('owner');
  const [sheet, setSheet] = useState<'rename' | 'password'>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Screen title="Settings">
      <Columns min={380}>
        <Stack>
          <Panel>
            <Inline spread>
              <Heading>{farm.name}</Heading>
              {isOwner && (
                <Button
                  label="Rename"
                  spoken="Rename the farm"
                  size="small"
                  onPress={() => setSheet('rename')}
                />
              )}
            </Inline>
          </Panel>
          <MembersPanel />
          {isOwner && (
            <Button
              kind="primary"
              icon={UserPlus}
              label="Invite someone"
              onPress={() => router.push('/settings/team')}
            />
          )}
          <Links title="Lists" links={LISTS} />
        </Stack>
        <Stack>
          {isOwner && <BackupPanel />}
          <Later>
            <Links title="Records" links={RECORDS} />
            <BooksPanel />
            <Links title="This device" links={DEVICE} />
            <OtherFarms />
            <Button label="Change password" icon={KeyRound} onPress={() => setSheet('password')} />
            <SignOutButton />
            <Text variant="secondary" align="center">
              {member.email} at {hostOf(serverUrl)}
              {'\n'}Grain Tickets {Constants.expoConfig?.version}
            </Text>
            <Button
              kind="quiet"
              size="small"
              label="Open-source licences"
              onPress={() => Linking.openURL(`${serverUrl}/licences.txt`)}
            />
          </Later>
        </Stack>
      </Columns>
      {sheet === 'rename' && <RenameFarmSheet onClose={closeSheet} />}
      {sheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
    </Screen>
  );
});
