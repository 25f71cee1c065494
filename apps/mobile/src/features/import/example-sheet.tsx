import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, size, space, Text, useIsWide } from '@/ui';

const PHONE_COLUMNS = 4;

/** A drawing of a few spreadsheet rows: the first is the headings. */
export function ExampleSheet({ rows }: { rows: string[][] }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View
      style={styles.sheet}
      role="img"
      aria-label={`A spreadsheet with the headings ${rows[0]?.join(', ')}`}
    >
      {rows[0]?.slice(0, isWide ? undefined : PHONE_COLUMNS).map((heading, column) => (
        <View key={heading} style={styles.column}>
          {rows.map((row, at) => (
            <View key={at} style={[styles.cell, at === 0 && styles.heading]}>
              <Text variant={at === 0 ? 'caption' : 'secondary'} numberOfLines={1} tabular>
                {row[column]}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // With large text it runs off the edge, as a real sheet does.
  sheet: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: colors.seam,
    backgroundColor: colors.seam,
  },
  column: { flexGrow: 1, flexShrink: 0, gap: 1 },
  cell: { paddingHorizontal: space.sm, paddingVertical: space.xs + 2, backgroundColor: colors.panel },
  heading: { backgroundColor: colors.ground },
}));
