import { type Deadline, deadlinesOf } from '@grain/ledger';

import { useFarm, useFarmQuery, useToday } from '@/features/session';

export function useDeadlines(): Deadline[] | undefined {
  const { member } = useFarm();
  const today = useToday();
  return useFarmQuery((farm) => deadlinesOf(farm, member, today), [member, today]);
}
