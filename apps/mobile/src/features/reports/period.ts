import { formatDay, type Period } from '@grain/ledger';

export function periodWords({ from, to }: Period): string {
  return `${formatDay(from)} to ${formatDay(to)}`;
}
