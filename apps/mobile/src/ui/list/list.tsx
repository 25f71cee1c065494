import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, InteractionManager, Platform, View, type ViewStyle } from 'react-native';

import { keyboardScrollable, usePageStyle } from '../screen';
import { WhenChanged } from '../steady';
import { makeStyles, useHasTables } from '../theme';
import { size, space } from '../tokens';
import { type Column, type Sort, sorted } from './columns';
import { TableHead, TableRow, TableTotals } from './table-rows';

interface ListProps<Item> {
  /** Undefined while the first page loads. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** The item on a phone: usually a `<Row onPress>`. */
  row: (item: Item) => ReactElement;
  /** The table on a wide screen. Without them the rows serve there too. */
  columns?: Column<Item>[];
  /** A table row was pressed. */
  onOpen?: (item: Item) => void;
  /** The end is near: load the next page. */
  onMore?: () => void;
  /** Give both to sort in the query. Without them the list sorts its items by the columns' `sortBy`. */
  sort?: Sort;
  onSort?: (sort: Sort) => void;
  /** Above and below the items, scrolling with them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** An EmptyState that says what to do next. */
  empty: ReactElement;
}

const HEAD = Symbol('the table’s head, an item so that it can stick');
/** Few, since a tap waits for the batch in hand. */
const ROWS_AT_A_TIME = 4;
const STUCK_TO_BOTTOM = Platform.select({ web: { position: 'sticky', bottom: 0 } }) as ViewStyle | undefined;

// Without a deadline the web's list draws more rows only in an idle callback, which Chromium can hold until the next tap.
if (Platform.OS === 'web') InteractionManager.setDeadline(1);

/** How many rows a first frame draws. The rest follow at once. */
export function useRowsInSight(): number {
  return useHasTables() ? 12 : 5;
}

/** A virtualised list: rows on a phone, a sortable table with totals on a wide screen. Fills `<Screen scroll={false}>`. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, row, onOpen, onMore, onSort, header, footer, empty } = props;
  const styles = useStyles();
  const page = usePageStyle();
  const columns = useHasTables() && items?.length ? props.columns : undefined;
  const inSight = useRowsInSight();
  const [ownSort, setOwnSort] = useState<Sort>();
  const data = useMemo<readonly (Item | typeof HEAD)[]>(
    () => (columns ? [HEAD, ...sorted(items ?? [], columns, ownSort)] : (items ?? [])),
    [items, columns, ownSort],
  );
  const hasTotals = columns?.some(({ total }) => total !== undefined);

  function renderItem({ item, index }: { item: Item | typeof HEAD; index: number }): ReactElement {
    if (item === HEAD)
      return <TableHead columns={columns ?? []} sort={props.sort ?? ownSort} onSort={onSort ?? setOwnSort} />;
    return (
      <View
        style={[
          styles.item,
          index === 0 && styles.first,
          index === data.length - 1 && !hasTotals && styles.last,
        ]}
      >
        <WhenChanged>
          {columns ? <TableRow columns={columns} item={item} onOpen={onOpen} /> : row(item)}
        </WhenChanged>
      </View>
    );
  }

  return (
    <FlatList
      data={data}
      keyExtractor={(item) => (item === HEAD ? 'head' : keyOf(item))}
      renderItem={renderItem}
      stickyHeaderIndices={columns ? [1] : undefined}
      ListHeaderComponent={<View style={header ? styles.header : undefined}>{header}</View>}
      ListEmptyComponent={items ? empty : null}
      ListFooterComponent={
        <>
          {columns && hasTotals && <TableTotals columns={columns} />}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </>
      }
      ListFooterComponentStyle={footer ? undefined : STUCK_TO_BOTTOM}
      onEndReached={onMore}
      onEndReachedThreshold={1}
      initialNumToRender={inSight}
      maxToRenderPerBatch={ROWS_AT_A_TIME}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={page}
      {...keyboardScrollable}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  item: { backgroundColor: colors.panel, borderColor: colors.seam, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: size.radius, borderTopRightRadius: size.radius },
  last: { borderBottomLeftRadius: size.radius, borderBottomRightRadius: size.radius },
  header: { gap: space.lg, paddingBottom: space.lg },
  footer: { gap: space.lg, paddingTop: space.lg },
}));
