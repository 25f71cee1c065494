import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { BinPicture } from '@/features/bins';
import { useMay } from '@/features/session';
import { Button, type ButtonProps, EmptyState, Inline } from '@/ui';

export const SCAN: ButtonProps = {
  label: 'Scan a ticket',
  icon: ScanLine,
  size: 'main',
  onPress: () => router.push('/scan'),
};

/** Drawn width, and percent full. */
const YARD = [
  [68, 35],
  [104, 75],
  [82, 55],
] as const;

/** Home, on a farm with nothing in it yet. */
export function FirstSteps(): ReactElement {
  const isOwner = useMay('owner');
  const seesMoney = useMay('finance');
  const picture = (
    <Inline align="flex-end" gap="xs" wrap={false}>
      {YARD.map(([width, currentBu]) => (
        <BinPicture key={width} width={width} bin={{ currentBu, capacityBu: 100 }} />
      ))}
    </Inline>
  );
  return (
    <EmptyState
      picture={picture}
      title={isOwner ? 'Start with a bin or a ticket' : 'Start with a ticket'}
      message="Each ticket that you scan comes off its bin and its contract. What is left shows here."
    >
      <Button kind="primary" {...SCAN} />
      {isOwner && <Button label="Add your first bin" icon={Plus} onPress={() => router.push('/bins/new')} />}
      {seesMoney && (
        <Button kind="quiet" label="Import a spreadsheet" onPress={() => router.push('/import')} />
      )}
    </EmptyState>
  );
}
