import { formatTwoDecimals, READ_FIELDS } from '@grain/ledger';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { FieldOrderContext, Icon, size, space, Text, Touch } from '@/ui';

import { whatToCheck } from './read-labels';
import { controlOf, useOpenDoubts } from './use-doubts';

/** Stands by Save, since a highlighted field may be below the fold. A tap goes to the first. */
export function DoubtLine(): ReactElement | null {
  const { doubts, reading } = useOpenDoubts();
  const order = use(FieldOrderContext);
  const doubtful = READ_FIELDS.filter((field) => doubts[field]);
  if (doubtful.length === 0) return null;
  // Net weight is worked out, so it is mended by the weights.
  const controls = doubtful.map((field) => controlOf(field === 'netLbs' ? 'grossLbs' : field));
  const bushels = reading.fields.netBushels;
  const printed =
    bushels.state === 'outdated' ? `: the ticket prints ${formatTwoDecimals(bushels.value)} bu` : '';
  return (
    <Touch
      style={styles.line}
      pressedColor={null}
      testID="doubts"
      onPress={() => order?.focusFirst((name) => controls.includes(name))}
    >
      <Icon icon={TriangleAlert} color="amber" size={20} />
      <Text variant="caption" color="amber" style={styles.link}>
        {whatToCheck(doubtful) + printed}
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
  link: { flexShrink: 1, textDecorationLine: 'underline' },
});
