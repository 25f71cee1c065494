import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useFarm, useFetched, useSession, useStoreValue } from '@/features/session';
import { readPreference, writePreference } from '@/features/session/preferences';
import { phoneToInstallOn } from '@/platform/home-screen';
import { checkReadiness, type Readiness } from '@/platform/readiness';
import { Button, Chip, Fact, Notice, Panel, Stack, Text } from '@/ui';

import { limitOf } from './addresses';
import { InstallSteps } from './install-steps';

const LOOK_AGAIN_MS = 2000;

type Parts = Readiness & { records: boolean };

const LABELS: Record<keyof Parts, string> = {
  records: 'The farm’s records are here',
  app: 'The app opens',
  reader: 'Tickets are read',
  storage: 'Unsent work is kept',
};

function useParts(): { parts?: Parts; reload: () => void } {
  const farm = useFarm();
  const isDownloading = useStoreValue(farm, () => farm.records.status.downloading);
  const { value, reload } = useFetched(checkReadiness, []);
  // Only the app's files come by waiting. The rest needs something of the person.
  const isWaiting = value?.app === false;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(reload, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isWaiting, reload]);
  return { parts: value && { ...value, records: !isDownloading }, reload };
}

function WhatToDo({ parts }: { parts: Parts }): ReactElement {
  const { serverUrl } = useSession().client;
  const phone = phoneToInstallOn();
  if (!parts.app && limitOf(serverUrl) === 'noHttps')
    return <Text>This address is not HTTPS, so the app cannot be stored here. Tell the farm’s Owner.</Text>;
  if (!parts.app || !parts.records) return <Text>Keep the app open, with a signal, while it downloads.</Text>;
  if (!parts.reader)
    return (
      <Text>The reader did not start. Close the app and open it again. Tickets can still be typed.</Text>
    );
  if (!phone) return <Text>This browser may clear unsent work. Install the app, or let it keep data.</Text>;
  return (
    <InstallSteps
      phone={phone}
      last={`Open Grain Tickets from the home screen${phone === 'iphone' ? ', and sign in there' : ''}.`}
    />
  );
}

/** Says "Ready with no signal" only when every part has been seen to be so. Until then, what is missing. */
export function ReadinessSign({ dismiss }: { dismiss?: (label: string) => ReactNode }): ReactElement | null {
  const { parts, reload } = useParts();
  if (!parts) return null;
  if (Object.values(parts).every(Boolean)) {
    return (
      <Notice
        tone="good"
        title="Ready with no signal"
        message="Scan at any scale. Tickets are sent when the signal is back."
      >
        {dismiss?.('Got it')}
      </Notice>
    );
  }
  return (
    <Stack gap="md">
      <Panel title="Not ready to work offline" rows>
        {(Object.keys(LABELS) as (keyof Parts)[]).map((part) => (
          <Fact key={part} label={LABELS[part]}>
            <Chip tone={parts[part] ? 'good' : 'warning'} label={parts[part] ? 'Ready' : 'Not yet'} />
          </Fact>
        ))}
      </Panel>
      <WhatToDo parts={parts} />
      <Button label="Check again" onPress={reload} />
      {dismiss?.('Hide this')}
    </Stack>
  );
}

/** On Home, from joining a farm on this device until it is put away. */
export function NewcomerSign(): ReactElement | null {
  const { value: isShown, reload } = useFetched(() => readPreference('hasJustJoined'), []);
  if (!isShown) return null;
  const hide = (): Promise<void> => writePreference('hasJustJoined', false).then(reload);
  return <ReadinessSign dismiss={(label) => <Button size="small" label={label} onPress={hide} />} />;
}
