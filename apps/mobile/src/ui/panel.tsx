import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Heading, Text } from './text';
import { useTextScale } from './text-scale';
import { makeStyles } from './theme';
import { size, space } from './tokens';
import { Touch } from './touch';

interface PanelProps {
  children?: ReactNode;
  title?: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  /** The children are rows: they reach the edges and are parted by seams. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A flat plate. */
export function Panel({ children, title, aside, rows, style, testID }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} testID={testID}>
      {title ? (
        <View style={styles.head}>
          <Heading variant="label">{title}</Heading>
          {aside}
        </View>
      ) : null}
      {rows ? (
        Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Seam />}
            {child}
          </Fragment>
        ))
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </View>
  );
}

export function Seam(): ReactElement {
  return <View style={useStyles().seam} />;
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** A picture before the words. */
  leading?: ReactNode;
  /** At the end of the line: text, a Figure or a Chip. */
  value?: ReactNode;
  /** Under the words, at full width: chips, a bar. */
  children?: ReactNode;
  /** Makes the whole row a button. Such a row must hold no other control. */
  onPress?: () => unknown;
  testID?: string;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  value,
  children,
  onPress,
  testID,
}: RowProps): ReactElement {
  const styles = useStyles();
  const flexBasis = 120 * useTextScale();
  const content = (
    <>
      {icon ? <Icon icon={icon} color="muted" /> : leading}
      <View style={styles.middle}>
        <View style={styles.line}>
          <View style={[styles.words, { flexBasis }]}>
            <Text variant="strong">{title}</Text>
            {detail ? <Text variant="secondary">{detail}</Text> : null}
          </View>
          {typeof value === 'string' ? <Text tabular>{value}</Text> : value}
        </View>
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Touch onPress={() => void onPress()} style={styles.row} testID={testID}>
      {content}
      <Icon icon={ChevronRight} color="edge" size={20} />
    </Touch>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

/** A name and its value on one line of a detail panel: "Moisture … 15.5%". */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.fact]}>
      <Text color="muted">{label}</Text>
      {typeof children === 'string' ? (
        <Text variant="strong" tabular selectable>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.seam,
    borderWidth: 1,
    borderRadius: size.radius,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.seam,
  },
  body: { padding: space.lg, gap: space.lg },
  seam: { height: 1, backgroundColor: colors.seam },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  middle: { flex: 1, gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  fact: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
