import { formatDollars } from '@grain/ledger';
import type { Audit } from '@grain/sheets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, type ColorName, Figure, Heading, Inline, Panel, useColors } from '@/ui';

/** Past this many, a mark for each ticket would be too thin to see. */
const MOST_MARKS = 60;

export function VerdictPanel({ audit, verdict }: { audit: Audit; verdict: string }): ReactElement {
  const colors = useColors();
  const groups = [
    { count: audit.agreed.length, label: 'agree', tone: 'good', color: 'green' },
    { count: audit.differing.length, label: 'different', tone: 'warning', color: 'amber' },
    { count: audit.missing.length, label: 'missing', tone: 'danger', color: 'red' },
    { count: audit.strays.length, label: 'not matched', tone: 'neutral', color: 'edge' },
  ].filter(({ count }) => count > 0) as { count: number; label: string; tone: 'good'; color: ColorName }[];
  const isCrowded = groups.reduce((all, { count }) => all + count, 0) > MOST_MARKS;
  const marks = groups.flatMap(({ count, color }) =>
    isCrowded ? [{ color, flex: count }] : Array.from({ length: count }, () => ({ color, flex: 1 })),
  );
  return (
    <Panel testID="verdict">
      {audit.shortDollars > 0 && (
        <Figure
          label="Left off this check"
          value={formatDollars(audit.shortDollars)}
          size="hero"
          color="red"
        />
      )}
      <Heading>{verdict}</Heading>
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
