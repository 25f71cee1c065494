import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { size, space } from '../tokens';
import { Touch } from '../touch';
import type { Column, Sort } from './columns';

function cellStyle({ flex = 1, numeric }: Pick<Column<never>, 'flex' | 'numeric'>): ViewStyle {
  return { flex, minWidth: 0, paddingHorizontal: space.sm, alignItems: numeric ? 'flex-end' : 'stretch' };
}

interface CellProps extends Pick<Column<never>, 'flex' | 'numeric'> {
  strong?: boolean;
  children: ReactNode;
}

const Cell = memo(function Cell({ flex, numeric, strong, children }: CellProps): ReactElement {
  return (
    <View style={cellStyle({ flex, numeric })}>
      {typeof children === 'string' || typeof children === 'number' ? (
        <Text
          variant={strong ? 'caption' : 'secondary'}
          color="ink"
          tabular={numeric}
          align={numeric ? 'right' : 'left'}
        >
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}, isEqual);

interface HeadProps {
  columns: Column<never>[];
  sort?: Sort;
  onSort: (sort: Sort) => void;
}

export function TableHead({ columns, sort, onSort }: HeadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head]}>
      {columns.map((column) => {
        const { title, numeric } = column;
        const isSorted = sort?.column === title;
        const style = [cellStyle(column), styles.headCell, numeric && styles.end];
        const words = (
          <Text variant="caption" color={isSorted ? 'ink' : 'muted'} align={numeric ? 'right' : 'left'}>
            {title}
          </Text>
        );
        return column.sortBy || column.sortable ? (
          <Touch
            key={title}
            aria-label={`Sort by ${title}${isSorted ? `, now ${sort.descending ? 'descending' : 'ascending'}` : ''}`}
            onPress={() => onSort({ column: title, descending: isSorted && !sort.descending })}
            style={style}
          >
            {words}
            {isSorted && <Icon icon={sort.descending ? ArrowDown : ArrowUp} size={16} />}
          </Touch>
        ) : (
          <View key={title} style={style}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: Column<Item>[];
  item: Item;
  onOpen?: (item: Item) => void;
}

export function TableRow<Item>({ columns, item, onOpen }: TableRowProps<Item>): ReactElement {
  const styles = useStyles();
  const cells = columns.map((column, index) => (
    <Cell key={column.title} flex={column.flex} numeric={column.numeric} strong={index === 0}>
      {column.cell(item)}
    </Cell>
  ));
  return onOpen ? (
    <Touch onPress={() => onOpen(item)} style={[styles.row, styles.body]}>
      {cells}
    </Touch>
  ) : (
    <View style={[styles.row, styles.body]}>{cells}</View>
  );
}

export function TableTotals({ columns }: { columns: Column<never>[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.body, styles.totals]} testID="totals">
      {columns.map((column) => (
        <Cell key={column.title} flex={column.flex} numeric={column.numeric} strong>
          {column.total}
        </Cell>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  body: { minHeight: 52, paddingVertical: space.sm },
  head: {
    backgroundColor: colors.panel,
    borderColor: colors.seam,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderBottomColor: colors.edge,
    borderTopLeftRadius: size.radius,
    borderTopRightRadius: size.radius,
  },
  headCell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 48 },
  end: { justifyContent: 'flex-end' },
  totals: {
    backgroundColor: colors.panel,
    borderColor: colors.seam,
    borderWidth: 1,
    borderTopWidth: 2,
    borderTopColor: colors.edge,
  },
}));
