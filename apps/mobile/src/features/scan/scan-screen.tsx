import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useEffect, useState } from 'react';

import { useFlags } from '@/features/session';
import { useCamera } from '@/platform/camera';
import { MOST_PHOTOS, type PickedPhoto } from '@/platform/photo';
import { pickPhotos } from '@/platform/photos';
import { reader } from '@/platform/reader';
import { Button, ButtonRow, goBack, IconButton, Notice, Screen } from '@/ui';

import { GloveboxScreen } from './glovebox-screen';
import { NoCamera } from './no-camera';
import { useCapture } from './use-capture';
import { StillPhoto, Viewfinder } from './viewfinder';

/** `/scan` makes a new ticket. `/scan?for=ID` gives a photo to one that is open behind it. `/scan?into=bin` makes a load. */
export function ScanScreen(): ReactElement {
  const { for: forTicket, into } = useLocalSearchParams<{ for?: string; into?: string }>();
  const isReaderOn = useFlags().ai_extraction_enabled;
  const [glovebox, setGlovebox] = useState<PickedPhoto[]>();
  const [torch, setTorch] = useState(false);
  const { working, isTaking, problem, setProblem, start, finish } = useCapture(forTicket, (id) =>
    forTicket
      ? goBack()
      : router.replace(into === 'bin' ? `/bins/load?ticket=${id}` : `/tickets/${id}/review`),
  );
  const camera = useCamera({ isOn: useIsFocused() && !working && !glovebox, torch });

  // The models load while the ticket is being lined up. If they fail to, the read says so.
  useEffect(() => {
    if (isReaderOn) reader.warmUp().catch(() => undefined);
  }, [isReaderOn]);

  async function openLibrary(): Promise<void> {
    const picked = await pickPhotos({ several: !forTicket }).catch(() => undefined);
    const [first, second] = picked ?? [];
    if (!picked) setProblem("That photo couldn't be fetched from the library. Pick another.");
    else if (picked.length > MOST_PHOTOS) setProblem(`Pick up to ${MOST_PHOTOS} photos at a time.`);
    else if (second) setGlovebox(picked);
    else if (first) await start(async () => first);
  }

  if (glovebox) return <GloveboxScreen photos={glovebox} />;

  const title = forTicket ? 'Add the photo' : 'Scan a ticket';
  if (working) {
    const skip = <Button label="Don’t wait" disabled={!working.ticketId} onPress={finish} />;
    return (
      <Screen title={title} scroll={false} width="form" footer={skip}>
        <StillPhoto uri={working.uri} label={isReaderOn ? 'Reading ticket…' : 'Saving photo…'} />
      </Screen>
    );
  }

  const refusal = problem && <Notice tone="danger" message={problem} />;
  const byHand = !forTicket && (
    <Button
      label="Type it in"
      icon={Keyboard}
      onPress={() => router.replace(into === 'bin' ? '/bins/load' : '/tickets/new')}
    />
  );
  if (camera.state !== 'starting' && camera.state !== 'ready') {
    return (
      <Screen title={title} width="form" footer={byHand}>
        {refusal}
        <NoCamera camera={camera} onLibrary={openLibrary} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      width="form"
      actions={
        camera.hasTorch && (
          <IconButton
            onSteel
            icon={torch ? FlashlightOff : Flashlight}
            label={torch ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      footer={
        <>
          {refusal}
          <ButtonRow>
            <Button
              label="Library"
              spoken="Library: pick one photo or many"
              icon={Images}
              onPress={openLibrary}
            />
            {byHand}
          </ButtonRow>
          <Button
            kind="primary"
            size="main"
            label="Take photo"
            icon={Camera}
            disabled={camera.state !== 'ready'}
            busy={isTaking}
            onPress={() => start(camera.takePhoto)}
          />
        </>
      }
    >
      <Viewfinder camera={camera} />
    </Screen>
  );
}
