import { type Audit, formatDollars, verdictOf } from '@grain/ledger';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, type ColorName, Figure, Heading, Inline, Panel, useColors } from '@/ui';

/** Past this many, a mark for each ticket would be too thin to see. */
const MOST_MARKS = 60;

export function VerdictPanel({ audit }: { audit: Audit }): ReactElement {
  const colors = useColors();
  const countOf = (kind: string): number => audit.rows.filter(({ finding }) => finding === kind).length;
  const groups = [
    { count: countOf('agrees'), label: 'agree', tone: 'good', color: 'green' },
    { count: countOf('differs'), label: 'different', tone: 'warning', color: 'amber' },
    { count: countOf('missing'), label: 'missing', tone: 'danger', color: 'red' },
    { count: countOf('unmatched'), label: 'not matched', tone: 'neutral', color: 'edge' },
  ].filter(({ count }) => count > 0) as { count: number; label: string; tone: 'good'; color: ColorName }[];
  const isCrowded = groups.reduce((all, { count }) => all + count, 0) > MOST_MARKS;
  const marks = groups.flatMap(({ count, color }) =>
    isCrowded ? [{ color, flex: count }] : Array.from({ length: count }, () => ({ color, flex: 1 })),
  );
  return (
    <Panel testID="verdict">
      {audit.shortBy > 0 && (
        <Figure
          label="Still owed after this check"
          value={formatDollars(audit.shortBy)}
          size="hero"
          color="red"
        />
      )}
      <Heading>{verdictOf(audit)}</Heading>
      <View style={styles.marks} aria-hidden>
        {marks.map(({ color, flex }, at) => (
          <View key={at} style={[styles.mark, { flex, backgroundColor: colors[color] }]} />
        ))}
      </View>
      <Inline>
        {groups.map(({ count, label, tone }) => (
          <Chip
            key={label}
            tone={tone}
            label={`${count} ${label === 'agree' && count === 1 ? 'agrees' : label}`}
          />
        ))}
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 2 },
  mark: { height: 20, minWidth: 3, borderRadius: 2 },
});
