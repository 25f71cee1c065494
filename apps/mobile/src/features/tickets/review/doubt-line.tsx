import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { FieldOrderContext, Icon, size, space, Text, Touch } from '@/ui';

import { doubtOf, LABELS, type ReadField } from './doubts';
import { useOpenTicket } from './use-ticket-form';

const MOST_NAMED = 3;

/** Where the control to go to has another name. Net weight is worked out, so it is mended by the weights. */
const MENDED_AT: Partial<Record<ReadField, string>> = {
  netLbs: 'grossLbs',
  contractId: 'allocations.0.contractId',
};

/** Stands by Save, since a highlighted field may be below the fold. A tap goes to the first. */
export function DoubtLine(): ReactElement | null {
  const open = useOpenTicket();
  const order = use(FieldOrderContext);
  const doubtful = (Object.keys(LABELS) as ReadField[]).filter((field) => doubtOf(open, field).needsLook);
  if (doubtful.length === 0) return null;
  const named = doubtful.map((field) => LABELS[field].toLowerCase()).join(', ');
  return (
    <Touch
      style={styles.line}
      pressedColor={null}
      testID="doubts"
      onPress={() =>
        order?.focusFirst((name) => doubtful.some((field) => (MENDED_AT[field] ?? field) === name))
      }
    >
      <Icon icon={TriangleAlert} color="amber" size={20} />
      <Text variant="caption" color="amber" style={styles.link}>
        Check the {doubtful.length > MOST_NAMED ? `${doubtful.length} highlighted fields` : named}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  // A thumb's height, taken from the gaps around it.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.small,
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
  link: { textDecorationLine: 'underline' },
});
