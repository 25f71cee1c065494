import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useFarm, useFarms, useMinute, useStoreValue } from '@/features/session';
import type { Glyph, Tone } from '@/ui';

import { summariseSync, type SyncState, type SyncSummary } from './sync-summary';

const LOOKS: Record<SyncState, { icon: Glyph; tone: Tone }> = {
  attention: { icon: CircleAlert, tone: 'danger' },
  offline: { icon: CloudOff, tone: 'warning' },
  downloading: { icon: CloudDownload, tone: 'warning' },
  sending: { icon: CloudUpload, tone: 'neutral' },
  synced: { icon: CloudCheck, tone: 'neutral' },
};

export function useSyncSummary(): SyncSummary & { icon: Glyph; tone: Tone } {
  const farm = useFarm();
  const summary = summariseSync(
    useStoreValue(farm, () => farm.records.status),
    useStoreValue(farm, () => farm.photos.status),
    useStoreValue(farm, () => farm.records.refused.length),
    useMinute(),
    useFarms().elsewhere,
  );
  return { ...summary, ...LOOKS[summary.state] };
}
