import { type Bin, type CropPosition, formatBushels } from '@grain/ledger';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BinPicture, formatFill } from '@/features/bins';
import { Figure, Icon, makeStyles, Panel, size, space, Text, Touch, useTextScale, useWidth } from '@/ui';

import { CardTitle } from './card';

const [NARROWEST, WIDEST] = [62, 116];

const openBins = (crop?: string): void => router.navigate({ pathname: '/bins', params: { crop } });

/** The bins as they stand in the yard, larger ones drawn larger. As many as fit; the Bins tab has them all. */
function Yard({ bins }: { bins: Bin[] }): ReactElement {
  const styles = useStyles();
  const [room, onLayout] = useWidth();
  const fitting = Math.floor(room / (NARROWEST * useTextScale()));
  const shown = bins.length > fitting ? bins.slice(0, Math.max(0, fitting - 1)) : bins;
  const hidden = room > 0 ? bins.length - shown.length : 0;
  const plot = Math.min(WIDEST, room / Math.max(1, Math.min(fitting, bins.length)));
  const largest = Math.max(...shown.map((bin) => bin.capacityBu));
  const widthOf = (bin: Bin): number =>
    (plot - space.xs) * Math.max(0.6, Math.cbrt(bin.capacityBu / largest));
  return (
    <View style={styles.yard} onLayout={onLayout}>
      {shown.map((bin) => (
        <Touch
          key={bin.id}
          aria-label={`${bin.name}, ${formatFill(bin)} full${bin.needsCount ? ', needs a count' : ''}`}
          onPress={() => router.push(`/bins/${bin.id}`)}
          style={[styles.plot, { width: plot }]}
        >
          <View style={[styles.pad, { height: plot * 1.2 }]}>
            {bin.needsCount && <Icon icon={TriangleAlert} color="amber" size={20} />}
            <BinPicture bin={bin} width={widthOf(bin)} />
          </View>
          <Text variant="secondary" align="center" numberOfLines={1}>
            {bin.name}
          </Text>
        </Touch>
      ))}
      {hidden > 0 && (
        <Touch
          aria-label={`+${hidden} more: see all bins`}
          onPress={() => openBins()}
          style={[styles.plot, styles.more, { width: plot }]}
        >
          <Text variant="heading">+{hidden}</Text>
          <Text variant="secondary">more</Text>
        </Touch>
      )}
    </View>
  );
}

export function BinsCard({ bins, crops }: { bins: Bin[]; crops: CropPosition[] }): ReactElement {
  const styles = useStyles();
  const stored = crops.filter(({ inBinsBu }) => inBinsBu > 0);

  return (
    <Panel rows testID="card-bins">
      <View>
        <Touch onPress={() => openBins()} style={styles.title}>
          <CardTitle title="In bins" />
        </Touch>
        {bins.length > 0 && <Yard bins={bins} />}
      </View>
      <View style={styles.crops}>
        {stored.map(({ crop, inBinsBu }) => (
          <Touch key={crop.id} onPress={() => openBins(crop.id)} style={styles.crop}>
            <Figure
              label={crop.name}
              value={formatBushels(inBinsBu)}
              unit="bu"
              size={stored.length > 1 ? 'medium' : 'large'}
            />
          </Touch>
        ))}
        {stored.length === 0 && (
          <View style={styles.crop}>
            <Figure value="0" unit="bu" />
            <Text variant="secondary">
              {bins.length > 0 ? 'Open a bin and log what is in it.' : 'The farm has no bins yet.'}
            </Text>
          </View>
        )}
      </View>
    </Panel>
  );
}

const useStyles = makeStyles(() => ({
  title: {
    justifyContent: 'center',
    minHeight: size.small,
    paddingHorizontal: space.lg,
    borderRadius: size.radius,
  },
  yard: {
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: 100,
    marginHorizontal: space.sm,
    marginBottom: space.sm,
  },
  plot: { gap: 2, borderRadius: size.radius },
  more: { alignItems: 'center', justifyContent: 'center' },
  pad: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  crops: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm },
  crop: { flexGrow: 1, padding: space.sm, maxWidth: '100%' },
}));
