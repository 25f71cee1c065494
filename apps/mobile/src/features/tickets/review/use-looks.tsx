import { aiMarkOf, boxIn, type Doubt, type FieldReading, type ReadField, valueIn } from '@grain/ledger';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { PhotoStrip } from '@/features/photos';
import { useScan } from '@/features/scan';
import type { Photo } from '@/platform/photo';
import { Button, Chip, type FieldLook } from '@/ui';

import { LABELS } from './read-labels';
import { controlOf, useOpenDoubts } from './use-doubts';
import { type TicketForm, useOpenTicket } from './use-ticket-form';

export type Look = FieldLook & { name: string; onChange: () => void };
export type LookOf = (field: ReadField) => Look;

const DOUBT_WORDS: Record<Doubt['reason'], string> = {
  unsure: 'AI · check',
  unlikely: 'AI · check',
  follows: 'AI · check',
  unread: 'Not read',
  outdated: 'Not as printed',
};

/** The field holds what the reader put there, or what was worked out from that alone. */
function holdsReading(
  { form, ticket, figured, untyped }: TicketForm,
  name: ReadField,
  field: FieldReading<unknown>,
): boolean {
  if (name === 'contractNo')
    return Boolean(aiMarkOf(ticket, 'contractId', form.values.allocations[0]?.contractId));
  if (name === 'buyer' && !ticket.buyerId)
    return Boolean(ticket.aiFields.buyer?.value) && form.values.buyerId === untyped.buyerId;
  if (name === 'buyer') return Boolean(aiMarkOf(ticket, 'buyerId', figured.buyerId));
  const isWorkedOut = name === 'netLbs' && valueIn(field) !== figured.netLbs;
  return (field.state === 'read' && !isWorkedOut) || Boolean(aiMarkOf(ticket, name, figured[name]));
}

/** Each field's label, "AI" marker, highlight and strip of photo. */
export function useLooks(photo: Photo | undefined): LookOf {
  const open = useOpenTicket();
  const { reading, doubts, first, confirm } = useOpenDoubts();
  const scan = useScan(open.ticket.id);
  // The boxes are of the cropped picture, which is stored just after the reading.
  const picture = scan?.isReading || scan?.awaitsCrop || scan?.failure ? undefined : photo;
  return (name) => {
    const field: FieldReading<unknown> = reading.fields[name];
    const [doubt, label] = [doubts[name], LABELS[name]];
    const box = first.includes(name) ? boxIn(field) : undefined;
    const isBlank = doubt?.reason === 'unread' && name !== 'netBushels';
    const isNeeded = isBlank && controlOf(name) in open.form.errors;
    const marker = doubt ? (
      <>
        <Chip label={DOUBT_WORDS[doubt.reason]} tone="warning" />
        {!isNeeded && (
          <Button
            kind="quiet"
            size="small"
            icon={Check}
            label={isBlank ? 'Leave blank' : 'It’s right'}
            spoken={`${isBlank ? 'Leave blank' : 'It’s right'}: ${label.toLowerCase()}`}
            onPress={() => confirm(name)}
          />
        )}
      </>
    ) : (
      holdsReading(open, name, field) && <Chip label="AI" icon={Sparkles} />
    );
    return {
      name: controlOf(name),
      label,
      highlighted: doubt !== undefined,
      hint: doubt?.message,
      marker,
      evidence: box && picture && <PhotoStrip photo={picture} box={box} label={label} />,
      onChange: () => confirm(name),
    };
  };
}
