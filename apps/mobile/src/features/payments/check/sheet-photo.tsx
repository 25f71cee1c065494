import { useFormikContext } from 'formik';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';

import { PhotoViewer } from '@/features/photos';
import { request } from '@/features/session';
import type { Photo } from '@/platform/photo';
import { openPhoto, pickPhotos, storedJpeg } from '@/platform/photos';
import { Button, Panel, Text } from '@/ui';

import type { CheckValues } from './check-values';

const PREVIEW_HEIGHT = 320;

export function SheetPhoto(): ReactElement {
  const form = useFormikContext<CheckValues>();
  const [preview, setPreview] = useState<Photo>();

  async function attach(): Promise<void> {
    const [picked] = await pickPhotos();
    if (!picked) return;
    const photo = await openPhoto(picked);
    const jpeg = await storedJpeg(photo);
    setPreview(photo);
    await form.setFieldValue('photo', jpeg);
  }

  return form.values.photo ? (
    <PhotoViewer
      photo={{ photo: preview, reload: () => undefined }}
      label="Settlement sheet"
      height={PREVIEW_HEIGHT}
    >
      <Button kind="steel" size="small" label="Remove" onPress={() => form.setFieldValue('photo', null)} />
    </PhotoViewer>
  ) : (
    <Panel>
      <Button label="Attach a photo of the sheet" icon={ImagePlus} onPress={() => request(attach)} />
      <Text variant="secondary">Optional. Only people with the finance permission see it.</Text>
    </Panel>
  );
}
