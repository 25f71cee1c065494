import { NewerStoreError, Unreachable } from '@grain/sync';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { type FarmInUse, unsentWorkOf, useFarms, useSession, useStoreValue } from '@/features/session';
import { whatIsUnsent } from '@/features/sync/sync-summary';
import { UnsentElsewhere } from '@/features/sync/unsent-elsewhere';
import { Button, Loading, Notice, useColors } from '@/ui';

import { Door } from './door';
import { OtherFarms } from './other-farms';
import { SignOutButton } from './sign-out';

type Open = Omit<FarmInUse, 'member' | 'api'>;

/** An ordinary start is over sooner than this, and should not flash a message. */
const QUIET_MS = 700;

function FirstDownload({ open }: { open: Open }): ReactElement {
  const { online, error } = useStoreValue(open, () => open.records.status);
  if (online !== false && !error) return <Loading label={`Downloading ${open.farm.name}…`} />;
  return (
    <Notice
      tone="warning"
      title={error ?? new Unreachable().message}
      message="This device needs a signal once, to download the farm."
    >
      <Button label="Try again" onPress={open.sync} />
    </Notice>
  );
}

/** Stands in until the device holds the farm. */
export function OpeningScreen(): ReactElement {
  const { account } = useSession();
  const { current, failure } = useFarms();
  const { steel } = useColors();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return <View style={{ flex: 1, backgroundColor: steel }} />;
  return (
    <Door title="Opening your farm">
      {current ? (
        <FirstDownload open={current} />
      ) : failure ? (
        <Notice tone="warning" message={failure.message}>
          {!(failure instanceof NewerStoreError) && (
            <Button label="Try again" onPress={() => account?.refresh()} />
          )}
        </Notice>
      ) : (
        <Loading />
      )}
      <OtherFarms />
      <SignOutButton kind="quiet" />
    </Door>
  );
}

export function NoAccessScreen({
  open,
  access,
}: {
  open: Open;
  access: 'removed' | 'suspended';
}): ReactElement {
  const unsent = useStoreValue(open, () => whatIsUnsent([unsentWorkOf(open.farm, open)]));
  const { name } = open.farm;
  const isRemoved = access === 'removed';
  return (
    <Door
      title={isRemoved ? `You are no longer on the team at ${name}` : 'Waiting for the Owner'}
      lead={
        isRemoved
          ? 'The farm’s records have been taken off this device. The tickets that you sent stay with the farm.'
          : `${name} was restored from a backup. Ask an Owner to confirm you, under Settings and Team. If no Owner can get in, ask whoever restored it.`
      }
    >
      {unsent ? (
        <Notice
          tone="warning"
          title={`Not sent yet: ${unsent}`}
          message={`It is kept on this device, and goes once you are ${isRemoved ? 'invited again' : 'confirmed'}.`}
        />
      ) : null}
      {isRemoved ? (
        <Button kind="primary" label="Join with a new code" onPress={() => router.push('/join')} />
      ) : (
        <Button kind="primary" label="Check again" onPress={open.sync} />
      )}
      <UnsentElsewhere />
      <OtherFarms />
      <Button label="Create a farm of your own" onPress={() => router.push('/welcome')} />
      <SignOutButton kind="quiet" />
    </Door>
  );
}
