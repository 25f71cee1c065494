import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, size, space, Text, tones, Touch, useColors, useTextScale } from '@/ui';

import { useSyncSummary } from './use-sync-summary';

/** What waits to be sent and when the device last synced. It opens "Needs attention". */
export function StatusLine({ onSteel }: { onSteel?: boolean }): ReactElement {
  const colors = useColors();
  const { headline, lastSynced, icon, tone } = useSyncSummary();
  // With large text, the time would take lines from the screen. It is a tap away.
  const isCramped = useTextScale() > 1.3;
  const calm = onSteel
    ? ({ ink: 'onSteelMuted', wash: 'steel' } as const)
    : ({ ink: 'muted', wash: 'panel' } as const);
  const { ink, wash } = tone === 'neutral' ? calm : tones[tone];
  return (
    <Touch
      testID="sync-status"
      onPress={() => router.navigate('/attention')}
      pressedColor={null}
      style={[
        styles.line,
        onSteel ? styles.inSidebar : styles.underHeader,
        { backgroundColor: colors[wash], borderColor: colors[onSteel ? 'steelLine' : 'seam'] },
      ]}
    >
      <Icon icon={icon} color={ink} size={20} />
      <Text variant="secondary" color={ink}>
        <Text variant="caption" color={ink}>
          {headline}
        </Text>
        {!isCramped && `${onSteel ? '\n' : ' · '}${lastSynced}`}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.small,
    paddingHorizontal: space.lg,
  },
  underHeader: { borderBottomWidth: 1, paddingVertical: space.xs },
  inSidebar: { borderTopWidth: 1, paddingVertical: space.md, gap: space.md },
});
