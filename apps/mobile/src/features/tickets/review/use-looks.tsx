import Sparkles from 'lucide-react-native/icons/sparkles';

import { PhotoStrip } from '@/features/photos';
import { useScan } from '@/features/scan';
import type { Photo } from '@/platform/photo';
import { Chip, type FieldLook } from '@/ui';

import { doubtOf, LABELS, type ReadField } from './doubts';
import { useOpenTicket } from './use-ticket-form';

export type LookOf = (field: ReadField) => FieldLook & { name: string };

/** Each field's label, "AI" marker, highlight and strip of photo. */
export function useLooks(photo: Photo | undefined): LookOf {
  const open = useOpenTicket();
  const scan = useScan(open.ticket.id);
  // After a new photo or crop, the boxes are of the old picture until a read succeeds.
  const picture = scan?.isReading || scan?.failure ? undefined : photo;
  return (name) => {
    const { isRead, needsLook, box } = doubtOf(open, name);
    const label = LABELS[name];
    const word = isRead ? (needsLook ? 'AI · check' : 'AI') : needsLook && 'Not read';
    return {
      name,
      label,
      highlighted: needsLook,
      marker: word && <Chip label={word} {...(needsLook ? { tone: 'warning' } : { icon: Sparkles })} />,
      evidence: box && picture && <PhotoStrip photo={picture} box={box} label={label} />,
    };
  };
}
