import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { makeStyles } from '../theme';
import { size, space } from '../tokens';
import { Touch, type TouchProps } from '../touch';
import type { Offer } from './options';

interface OfferRowProps extends Pick<TouchProps, 'id' | 'ref' | 'onPress' | 'tabIndex'> {
  offer: Offer;
  chosen: boolean;
  /** The arrow keys stand on it. */
  active?: boolean;
}

export function OfferRow({ offer, chosen, active, ...touch }: OfferRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role={Platform.OS === 'web' ? 'option' : 'button'}
      aria-selected={chosen}
      style={[styles.row, active && styles.active]}
      {...touch}
    >
      {offer.isNew && <Icon icon={Plus} />}
      <View style={styles.words}>
        <Text variant={chosen || offer.isNew ? 'strong' : 'body'}>{offer.label}</Text>
        {offer.detail ? <Text variant="secondary">{offer.detail}</Text> : null}
      </View>
      {chosen && <Icon icon={Check} color="green" />}
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.seam,
  },
  active: { backgroundColor: colors.pressed },
  words: { flex: 1 },
}));
