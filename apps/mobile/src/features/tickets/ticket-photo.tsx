import { type Ticket, wasRead } from '@grain/ledger';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoViewer, type StoredPhoto, useStoredPhoto } from '@/features/photos';
import { mayReplacePhoto, useScan } from '@/features/scan';
import { useMay } from '@/features/session';
import { Button, IconButton, Notice, size, space, usePageStyle, useTextScale } from '@/ui';
import { keyboardScrollable } from '@/ui/screen';

import { retakePhoto } from './open-ticket';

/** Above the fields, the photo grows with the window's width, until it would hide them all. */
const HEIGHT_PER_WIDTH = 0.56;
/** A Draft's doubts each have their own strip of it, and need the room. */
const READ_HEIGHT_PER_WIDTH = 0.34;
const MOST_HEIGHT = 380;
/** In less, Crop and Retake share a line only without their icons. */
const ICONS_WIDTH = 440;

export function useTicketPhoto({ id, photoKey }: Ticket): StoredPhoto {
  return useStoredPhoto(photoKey === null ? null : { kind: 'ticket', id });
}

/** A paid ticket is the office's to change, and a void one is nobody's. */
export function useMayEdit({ status, locked }: Ticket): boolean {
  return (useMay('finance') || !locked) && status !== 'void';
}

interface BesidePhotoProps {
  ticket: Ticket;
  photo: StoredPhoto;
  /** Above everything on a phone. */
  notices: ReactNode;
  beforeRetake?: () => Promise<unknown>;
  children: ReactNode;
}

/** A ticket's page: its photo above the content on a phone, and beside it, standing still, on a wide screen. */
export function BesidePhoto({
  ticket,
  photo,
  notices,
  beforeRetake,
  children,
}: BesidePhotoProps): ReactElement {
  const hasPhoto = ticket.photoKey !== null;
  const { width } = useWindowDimensions();
  // A photo does not grow with the text, so it stays beside large text too.
  const isBeside = width >= size.wide && hasPhoto;
  const hasIcons = width / useTextScale() >= ICONS_WIDTH;
  const page = usePageStyle(hasPhoto ? 'page' : 'form');
  const share = ticket.status === 'draft' && wasRead(ticket) ? READ_HEIGHT_PER_WIDTH : HEIGHT_PER_WIDTH;
  const height = Math.min(MOST_HEIGHT, Math.round(width * share));
  const mayEdit = useMayEdit(ticket);
  const otherTicketNo = useScan(ticket.id)?.otherTicketNo;
  const seeOriginals = (): void => router.push(`/tickets/${ticket.id}/photos`);
  const retake = async (): Promise<void> => {
    if (!(await mayReplacePhoto(ticket))) return;
    await beforeRetake?.();
    retakePhoto(ticket.id);
  };
  const crop = (): void => router.push(`/tickets/${ticket.id}/crop`);
  const picture = hasPhoto ? (
    <PhotoViewer photo={photo} height={isBeside ? undefined : height}>
      <IconButton onSteel icon={Images} label="See the photos as taken" onPress={seeOriginals} />
      {mayEdit && photo.photo && (
        <Button kind="steel" size="small" label="Crop" icon={hasIcons ? Crop : undefined} onPress={crop} />
      )}
      {mayEdit && (
        <Button
          kind="steel"
          size="small"
          label="Retake"
          icon={hasIcons ? Camera : undefined}
          onPress={retake}
        />
      )}
    </PhotoViewer>
  ) : (
    mayEdit && <Button label="Add a photo" icon={Camera} onPress={retake} />
  );
  return (
    <View style={[styles.page, isBeside && { maxWidth: page.maxWidth }]}>
      {isBeside && <View style={[styles.photo, { padding: page.padding }]}>{picture}</View>}
      <ScrollView
        style={styles.content}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[page, styles.stack, isBeside && styles.afterPhoto]}
        {...keyboardScrollable}
      >
        {otherTicketNo && (
          <Notice
            tone="warning"
            title="This photo may be of another ticket"
            message={`It reads as ticket ${otherTicketNo}, with other weights.`}
          >
            <Button size="small" label="See the earlier photos" onPress={seeOriginals} />
          </Notice>
        )}
        {notices}
        {!isBeside && picture}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', width: '100%', alignSelf: 'center' },
  photo: { width: '48%' },
  content: { flex: 1 },
  stack: { gap: space.lg },
  afterPhoto: { paddingLeft: 0 },
});
