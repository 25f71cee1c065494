import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Icon, Inline, Text } from '@/ui';

import { doubtOf, LABELS, type ReadField } from './doubts';
import { useOpenTicket } from './use-ticket-form';

const MOST_NAMED = 3;

/** Stands by Save, since a highlighted field may be below the fold. */
export function DoubtLine(): ReactElement | null {
  const open = useOpenTicket();
  const doubtful = (Object.keys(LABELS) as ReadField[]).filter((field) => doubtOf(open, field).needsLook);
  if (doubtful.length === 0) return null;
  const named = doubtful.map((field) => LABELS[field].toLowerCase()).join(', ');
  return (
    <Inline wrap={false} testID="doubts">
      <Icon icon={TriangleAlert} color="amber" size={20} />
      <Text variant="caption" color="amber">
        Check the {doubtful.length > MOST_NAMED ? `${doubtful.length} highlighted fields` : named}
      </Text>
    </Inline>
  );
}
