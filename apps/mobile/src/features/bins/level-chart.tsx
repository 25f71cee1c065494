import {
  type Bin,
  binLevels,
  daysBetween,
  formatBushels,
  formatDay,
  type Levels,
  localDay,
} from '@grain/ledger';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFarmQuery, useToday } from '@/features/session';
import { Inline, Panel, Segmented, Stack, Text, useColors, useWidth } from '@/ui';

const HEIGHT = 150;
const SPANS = [
  { value: '3', label: '3 months' },
  { value: '12', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

function Plot({
  bin,
  openingBu,
  levels,
  from,
  today,
}: Levels & { bin: Bin; from?: string; today: string }): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  // The empty time before a bin's first grain would only squeeze the rest.
  const firstMove = levels[0]?.day ?? today;
  const start =
    from && (openingBu !== 0 || levels.length === 0) ? from : localDay(subDays(parseISO(firstMove), 2));
  const end = [today, levels.at(-1)?.day ?? today].sort()[1] ?? today;
  const bushels = [openingBu, ...levels.map((level) => level.bushels)];
  const top = Math.max(bin.capacityBu, ...bushels);
  const days = daysBetween(start, end) + 1;
  const y = (level: number): number => 2 + (HEIGHT - 3) * (1 - level / top);
  const steps = levels.map(
    (level) => `H${(width * daysBetween(start, level.day)) / days}V${y(level.bushels)}`,
  );
  const outline = `M0 ${y(openingBu)}${steps.join('')}H${width}`;
  const range = `between ${formatBushels(Math.min(...bushels))} and ${formatBushels(Math.max(...bushels))} bu`;
  return (
    <Stack gap="xs">
      <Text variant="secondary" align="right">
        Full at {formatBushels(bin.capacityBu)} bu
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Since ${formatDay(start)}, ${bin.name} has held ${range}`}
        style={{ height: HEIGHT }}
        onLayout={onLayout}
      >
        <Svg width="100%" height={HEIGHT}>
          <Path d={`${outline}V${y(0)}H0z`} fill={colors.grain} />
          <Path
            d={[0.25, 0.5, 0.75].map((part) => `M0 ${y(part * bin.capacityBu)}H${width}`).join('')}
            stroke={colors.edge}
            opacity={0.3}
          />
          <Path
            d={`M0 ${y(bin.capacityBu)}H${width}`}
            stroke={colors.edge}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
          <Path d={outline} stroke={colors.amber} strokeWidth={1.5} strokeLinejoin="round" fill="none" />
          <Path d={`M0 ${y(0)}H${width}`} stroke={colors.muted} strokeWidth={2} />
        </Svg>
      </View>
      <Inline spread>
        <Text variant="secondary">{formatDay(start)}</Text>
        <Text variant="secondary">{end === today ? 'Today' : formatDay(end)}</Text>
      </Inline>
    </Stack>
  );
}

export function LevelChart({ bin }: { bin: Bin }): ReactElement | null {
  const today = useToday();
  const [span, setSpan] = useState<(typeof SPANS)[number]['value']>('12');
  const chart = useFarmQuery(
    async (farm) => {
      const from = span === 'all' ? undefined : localDay(subMonths(parseISO(today), Number(span)));
      const moved = await farm.range('movements', { index: 'byStatus', key: [bin.id, 'applied'], limit: 1 });
      return moved.length > 0 ? { from, ...(await binLevels(farm, bin, from)) } : null;
    },
    [bin, span, today],
  );
  if (!chart) return null;
  return (
    <Panel title="Level over time">
      <Plot bin={bin} today={today} {...chart} />
      <Segmented label="Time shown" hideLabel options={SPANS} value={span} onChange={setSpan} />
    </Panel>
  );
}
