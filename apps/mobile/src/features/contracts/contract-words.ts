import { type Contract, formatDay } from '@grain/ledger';
import { router } from 'expo-router';

export const TYPE_NAMES: Record<Contract['type'], string> = {
  cash: 'Cash',
  forward: 'Forward',
  basis: 'Basis',
  hta: 'HTA',
};

/** "Oct 1 – Oct 31, 2026", with both years only when they differ. */
export function formatWindow({ startDate, endDate }: Contract): string {
  if (startDate === endDate) return formatDay(endDate);
  const start = formatDay(startDate).replace(`, ${endDate.slice(0, 4)}`, '');
  // A narrow column may break the line at the dash, never inside a date.
  return [start, formatDay(endDate)].map((day) => day.replaceAll(' ', '\u00A0')).join(' – ');
}

export function openContract({ id }: Pick<Contract, 'id'>): void {
  router.push(`/contracts/${id}`);
}
