import { type QuarterTurns, WHOLE_PHOTO } from '@grain/reader';
import { useLocalSearchParams } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect, useState } from 'react';

import { useFarm } from '@/features/session';
import { Button, ButtonRow, goBack, Loading, Notice, Screen } from '@/ui';

import { CropFrame } from './crop-frame';
import { mayReplacePhoto } from './may-replace-photo';
import { type Crop, whyNotKept } from './scanner';
import { useScan, useScanner } from './use-scanner';

export function CropScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { records } = useFarm();
  const scanner = useScanner();
  const scan = useScan(id);
  const [changed, setChanged] = useState<Crop>();
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { corners, quarterTurns } = changed ?? scan ?? { corners: WHOLE_PHOTO, quarterTurns: 0 as const };

  useEffect(() => {
    scanner.scanOf(id).catch((error: Error) => setProblem(error.message));
  }, [scanner, id]);

  async function save(): Promise<void> {
    const ticket = await records.farm.get('tickets', id);
    if (changed && ticket && !(await mayReplacePhoto(ticket))) return;
    setIsSaving(true);
    try {
      if (changed) await scanner.recrop(id, changed);
      goBack();
    } catch (error) {
      setProblem(whyNotKept(error));
      setIsSaving(false);
    }
  }

  return (
    <Screen
      title="Crop the photo"
      subtitle="Tap or drag to each corner"
      scroll={false}
      width="form"
      footer={
        <>
          {problem && <Notice tone="danger" message={problem} />}
          <ButtonRow>
            <Button
              label="Turn"
              icon={RotateCw}
              onPress={() => setChanged({ corners, quarterTurns: ((quarterTurns + 1) % 4) as QuarterTurns })}
            />
            <Button
              label="Whole photo"
              icon={Maximize}
              onPress={() => setChanged({ corners: WHOLE_PHOTO, quarterTurns })}
            />
          </ButtonRow>
          <Button
            kind="primary"
            size="main"
            label="Use this crop"
            disabled={!scan}
            busy={isSaving}
            onPress={save}
          />
        </>
      }
    >
      {scan ? (
        <CropFrame
          photo={scan.original}
          corners={corners}
          quarterTurns={quarterTurns}
          onMove={(moved) => setChanged({ corners: moved, quarterTurns })}
        />
      ) : (
        !problem && <Loading />
      )}
    </Screen>
  );
}
