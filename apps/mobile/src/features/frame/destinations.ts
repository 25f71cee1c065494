import { may, type Permission } from '@grain/ledger';
import { router, usePathname } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Upload from 'lucide-react-native/icons/upload';

import { useFarm } from '@/features/session';
import type { Glyph } from '@/ui';

import { BinGlyph } from './bin-glyph';

interface Destination {
  label: string;
  href: string;
  icon: Glyph;
  /** False for those that only the sidebar has room for. */
  isTab: boolean;
  needs?: Permission;
}

const DESTINATIONS: Destination[] = [
  { label: 'Home', href: '/', icon: House, isTab: true },
  { label: 'Tickets', href: '/tickets', icon: ReceiptText, isTab: true },
  { label: 'Contracts', href: '/contracts', icon: FileText, isTab: true },
  { label: 'Bins', href: '/bins', icon: BinGlyph, isTab: true },
  { label: 'Payments', href: '/payments', icon: Banknote, isTab: true, needs: 'finance' },
  { label: 'Reports', href: '/reports', icon: ChartColumn, isTab: false },
  { label: 'Import', href: '/import', icon: Upload, isTab: false },
  { label: 'Settings', href: '/settings', icon: Settings, isTab: true },
];

export const TAB_ROUTES: string[] = DESTINATIONS.flatMap(({ href, isTab }) =>
  isTab ? href.slice(1) || 'index' : [],
);

function sectionOf(path: string): string {
  return `/${path.split('/').find(Boolean) ?? ''}`;
}

/** By the first part of the route, so that a new screen under `payments` cannot forget its guard. */
export function permissionFor(route: string): Permission {
  return DESTINATIONS.find(({ href }) => href === sectionOf(route))?.needs ?? 'member';
}

export type ShownDestination = Destination & { isCurrent: boolean };

export function useDestinations(): ShownDestination[] {
  const { member } = useFarm();
  const section = sectionOf(usePathname());
  return DESTINATIONS.filter(({ needs }) => !needs || may(member, needs)).map((destination) => ({
    ...destination,
    isCurrent: destination.href === section,
  }));
}

export function goTo({ href, isTab }: Destination): void {
  if (isTab && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
