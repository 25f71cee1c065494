import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Figure, Icon, Inline, makeStyles, Row, space, Stack, Text, Touch } from '@/ui';

import { isNumeric, type ReportColumn, type Section, type ShownLine } from './report';

const CHEVRON = 20;
const NAME_FLEX = 2;

interface LineProps extends ShownLine {
  isTotal: boolean;
  /** Not given for a line that has no tickets. */
  onPress?: () => void;
}

function cellStyle(column: ReportColumn): ViewStyle {
  return { flex: column.kind === 'number' ? 0.85 : 1, minWidth: 0 };
}

export function WideHead({ columns }: Pick<Section, 'columns'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {columns.map(
        (column, at) =>
          !column.under && (
            <View key={column.title} style={at === 0 ? styles.name : cellStyle(column)}>
              <Text variant="caption" color="muted" align={isNumeric(column) ? 'right' : 'left'}>
                {column.title}
              </Text>
            </View>
          ),
      )}
      <View style={styles.chevron} />
    </View>
  );
}

export function WideLine({ name, detail, cells, isTotal, onPress }: LineProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Stack gap="none" style={styles.name}>
        <Text variant="caption">{name}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </Stack>
      {cells.map(({ column, text }) => (
        <View key={column.title} style={cellStyle(column)}>
          <Text
            variant={isTotal || column.lead ? 'caption' : 'secondary'}
            color="ink"
            tabular
            align={isNumeric(column) ? 'right' : 'left'}
          >
            {text}
          </Text>
        </View>
      ))}
      <View style={styles.chevron}>
        {onPress && <Icon icon={ChevronRight} color="edge" size={CHEVRON} />}
      </View>
    </>
  );
  const Frame = onPress ? Touch : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.line, isTotal && styles.total]} testID="report-line">
      {content}
    </Frame>
  );
}

export function NarrowLine({ name, detail, cells, isTotal, onPress }: LineProps): ReactElement {
  const styles = useStyles();
  const lead = cells.find(({ column }) => column.lead);
  const others = cells.filter((cell) => cell !== lead && !cell.isBlank);
  const words = others.flatMap(({ column, text }) => (isNumeric(column) ? [] : text));
  const about = [...words, detail].filter(Boolean).join(' · ');
  const figures = others.filter(({ column }) => isNumeric(column));
  return (
    <View style={[isTotal && styles.total, !onPress && styles.noChevron]}>
      <Row
        title={name}
        value={lead && <Figure size="row" value={lead.text} />}
        onPress={onPress}
        testID="report-line"
      >
        {(about !== '' || figures.length > 0) && (
          <Stack gap="none">
            {about ? (
              <Text variant="secondary" color="ink">
                {about}
              </Text>
            ) : null}
            {figures.map(({ column, text }) => (
              <Inline key={column.title} spread>
                <Text variant="secondary">{column.title}</Text>
                <Text variant="secondary" tabular>
                  {text}
                </Text>
              </Inline>
            ))}
          </Stack>
        )}
      </Row>
    </View>
  );
}

export function NarrowHead({ first, lead }: { first?: string; lead: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.narrowHead}>
      <Text variant="secondary">{first}</Text>
      <Text variant="secondary">{lead}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  name: { flex: NAME_FLEX, minWidth: 0 },
  chevron: { width: CHEVRON },
  noChevron: { paddingRight: CHEVRON + space.md },
  total: { borderTopWidth: 1, borderColor: colors.edge },
  narrowHead: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.lg + space.md + CHEVRON,
  },
}));
