import { averageLoadBu, type Contract, describePace, formatBushels, remainingBu } from '@grain/ledger';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFarmQuery, useToday } from '@/features/session';
import { makeStyles, ProgressBar } from '@/ui';

/** More notches than this would be a blur. */
const MOST_NOTCHES = 40;

/** What a contract's pace is judged by. A screen reads it once for all its rows. */
export interface Hauling {
  today: string;
  averageLoad: number | null;
}

export function useHauling(): Hauling {
  return { today: useToday(), averageLoad: useFarmQuery(averageLoadBu, []) ?? null };
}

export function paceOf(contract: Contract, { averageLoad, today }: Hauling): string | null {
  return describePace(contract, averageLoad, today);
}

interface ContractBarProps {
  contract: Contract;
  hauling: Hauling;
  height?: number;
}

/** Gold for what is delivered, and a notch for each of the farm's average loads. */
export function ContractBar({
  contract,
  hauling: { averageLoad },
  height = 16,
}: ContractBarProps): ReactElement {
  const styles = useStyles();
  const { bushels, deliveredBu, contractNo } = contract;
  const loads = averageLoad ? bushels / averageLoad : 0;
  const notches = loads > MOST_NOTCHES ? 0 : Math.max(0, Math.ceil(loads) - 1);
  const label = `${contractNo}: ${formatBushels(Math.max(0, remainingBu(contract)))} of ${formatBushels(bushels)} bu remaining`;
  return (
    <View>
      <ProgressBar fraction={deliveredBu / bushels} label={label} color="grain" height={height} />
      {Array.from({ length: notches }, (_, at) => (
        <View key={at} style={[styles.notch, { left: `${((at + 1) * 100) / loads}%` }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notch: { position: 'absolute', bottom: 0, width: 1, height: '50%', backgroundColor: colors.edge },
}));
