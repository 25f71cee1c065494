import type { TableName } from '@grain/ledger';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { useFarm, useStoreValue } from '@/features/session';
import { Chip, Icon } from '@/ui';
import { View } from 'react-native';

interface PendingMarkProps {
  table: TableName;
  id: string;
  /** The icon alone, for a table's cell. */
  compact?: boolean;
}

/** Shows until the server has this device's change to the record, and a ticket's photo. */
export function PendingMark({ table, id, compact }: PendingMarkProps): ReactElement | null {
  const farm = useFarm();
  const isPending = useStoreValue(
    farm,
    () =>
      farm.records.isPending(table, id) ||
      (table === 'tickets' && farm.photos.isPending({ kind: 'ticket', id })),
  );
  if (!isPending) return null;
  return compact ? (
    <View accessible role="img" aria-label="Pending sync">
      <Icon icon={CloudUpload} color="amber" size={20} />
    </View>
  ) : (
    <Chip label="Pending sync" tone="warning" icon={CloudUpload} />
  );
}
