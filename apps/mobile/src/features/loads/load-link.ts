import { haulsToBins } from '@grain/ledger';
import { router } from 'expo-router';

import { BinGlyph } from '@/features/frame/bin-glyph';
import { useFarmQuery, useToday } from '@/features/session';

export const LOAD_TO_BIN = {
  label: 'Load to bin',
  icon: BinGlyph,
  onPress: (): void => router.push('/bins/load'),
};

/** A farm that only hauls to town is never offered a load into a bin. */
export function useHaulsToBins(): boolean {
  const today = useToday();
  return useFarmQuery((farm) => haulsToBins(farm, today), [today]) ?? false;
}
