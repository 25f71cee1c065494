import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button } from '@/ui';

export function WaitingDrafts(): ReactElement | null {
  const isStack = useFarmQuery(async (farm) => {
    const drafts = await farm.range('tickets', { index: 'byStatus', key: ['draft'], limit: 2 });
    return drafts.length > 1;
  }, []);
  if (!isStack) return null;
  return (
    <Button label="Save Drafts together" icon={ListChecks} onPress={() => router.push('/tickets/drafts')} />
  );
}
