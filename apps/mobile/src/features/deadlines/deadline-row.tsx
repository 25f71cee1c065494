import type { Deadline } from '@grain/ledger';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';

import { type Glyph, Icon, Row } from '@/ui';

const ICONS: Record<Deadline['kind'], Glyph> = { delivery: Truck, price: Tag, check: Banknote };

function open({ kind, recordId }: Deadline): void {
  if (kind === 'check') router.push({ pathname: '/payments/unpaid', params: { buyerId: recordId } });
  else router.push(`/contracts/${recordId}`);
}

export function DeadlineRow({ deadline }: { deadline: Deadline }): ReactElement {
  const { kind, task, alert, detail } = deadline;
  return (
    <Row
      title={alert ?? task}
      detail={detail}
      leading={<Icon icon={ICONS[kind]} color={alert ? 'amber' : 'muted'} />}
      onPress={() => open(deadline)}
    />
  );
}
