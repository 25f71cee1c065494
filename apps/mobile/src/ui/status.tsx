import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon, Spinner } from './icon';
import { Heading, Text } from './text';
import { useBorders, useFills } from './theme';
import { type ColorName, size, space, type Tone, tones } from './tokens';

const TONE_ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A status: a word and an icon as well as a colour. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.chip, useFills()[wash]]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} color={ink} size={16} />
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </View>
  );
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** What to do about it: buttons. */
  children?: ReactNode;
}

/** A message that stays on the screen. */
export function Notice({ message, title, tone = 'neutral', icon, children }: NoticeProps): ReactElement {
  const { ink, wash } = tones[tone];
  const plain = tone === 'neutral';
  return (
    <View style={[styles.notice, useFills()[plain ? 'panel' : wash], useBorders()[plain ? 'seam' : ink]]}>
      <View style={styles.noticeLine} role={tone === 'danger' ? 'alert' : 'status'}>
        <Icon icon={icon ?? TONE_ICONS[tone]} color={ink} />
        <View style={styles.noticeWords}>
          {title ? (
            <Text variant="strong" color={plain ? 'ink' : ink}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'secondary' : 'body'} color={ink}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message: string;
  icon?: Glyph;
  picture?: ReactNode;
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, picture, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      {icon ? <Icon icon={icon} color="edge" size={48} /> : picture}
      <Heading align="center">{title}</Heading>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.emptyActions}>{children}</View> : null}
    </View>
  );
}

export function Loading({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <View style={styles.empty}>
      <Spinner label={label} />
      <Text color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** Gold is for grain alone. */
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  color = 'green',
  height = 14,
}: ProgressBarProps): ReactElement {
  const fills = useFills();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, fills.ground, useBorders().edge, { height }]}
    >
      <View style={[styles.done, fills[color], { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: size.radius,
  },
  notice: { gap: space.md, padding: space.md, borderWidth: 1, borderRadius: size.radius },
  noticeLine: { flexDirection: 'row', gap: space.md },
  noticeWords: { flex: 1, gap: 2 },
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  emptyActions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
  done: { flex: 1 },
  track: { borderWidth: 1, borderRadius: 2, overflow: 'hidden' },
});
