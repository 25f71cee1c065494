import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../button';
import { space } from '../tokens';

/** For a long run of rows inside a scrolling screen: the first few, and a button that doubles them. */
export function usePaged<Item>(
  items: readonly Item[],
  first = 25,
): { shown: Item[]; more: ReactElement | null } {
  const [limit, setLimit] = useState(first);
  const left = items.length - limit;
  const more = (
    <View style={{ padding: space.md }}>
      <Button
        label={`Show more (${left.toLocaleString('en-US')} left)`}
        size="small"
        onPress={() => setLimit(limit * 2)}
      />
    </View>
  );
  return { shown: items.slice(0, limit), more: left > 0 ? more : null };
}
