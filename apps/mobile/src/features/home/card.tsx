import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { Icon, Inline, makeStyles, Panel, size, space, Text, Touch } from '@/ui';

interface CardProps {
  title: string;
  onPress: () => void;
  children: ReactNode;
  testID: string;
}

/** One key figure on a plate. All of it opens what is behind the figure. */
export function Card({ title, onPress, children, testID }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Panel rows style={styles.plate} testID={testID}>
      <Touch onPress={onPress} style={styles.card}>
        <CardTitle title={title} />
        {children}
      </Touch>
    </Panel>
  );
}

export function CardTitle({ title }: { title: string }): ReactElement {
  return (
    <Inline spread wrap={false} gap="none" style={{ marginRight: -space.md }}>
      <Text variant="label">{title}</Text>
      <Icon icon={ChevronRight} color="edge" size={20} />
    </Inline>
  );
}

const useStyles = makeStyles(() => ({
  plate: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: size.radius,
  },
}));
