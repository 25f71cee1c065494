import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';

import { BuyerField, CropField, CropSheet, typed } from '@/features/lists';
import { Button, Columns, DateField, Input, Later, NumberField, Panel, TextField, useIsWide } from '@/ui';

import { BushelsField } from './bushels-field';
import type { LookOf } from './use-looks';
import { useOpenTicket } from './use-ticket-form';

type Look = ReturnType<LookOf>;

/** Wider than any screen: a field with a strip of photo needs a line to itself. */
const ALONE = 2000;

function Pair({
  looks,
  min = 140,
  children,
}: {
  looks: Look[];
  min?: number;
  children: ReactNode;
}): ReactElement {
  const isAlone = looks.some(({ evidence }) => evidence);
  return <Columns min={isAlone ? ALONE : min}>{children}</Columns>;
}

/** The reader found a crop that the farm does not have. It needs its pounds a bushel before it can be used. */
function UnlistedCrop(): ReactElement | null {
  const { form, ticket } = useOpenTicket();
  const [isAdding, setIsAdding] = useState(false);
  const printed = String(ticket.aiFields.cropName?.value ?? '');
  if (!isAdding && (!printed || form.values.crop)) return null;

  function close(id?: string): void {
    setIsAdding(false);
    if (id) void form.setFieldValue('crop', id);
  }
  return (
    <>
      <Button label={`Add ${printed} to the farm’s crops`} icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && <CropSheet name={printed.charAt(0).toUpperCase() + printed.slice(1)} onClose={close} />}
    </>
  );
}

export function PrintedFields({ lookOf }: { lookOf: LookOf }): ReactElement {
  const { form, figured, ticket, isReview } = useOpenTicket();
  const isWide = useIsWide();
  const startsTyping = isWide && isReview && ticket.photoKey === null;
  const [number, date, buyer, crop] = [lookOf('ticketNo'), lookOf('date'), lookOf('buyerId'), lookOf('crop')];
  const [gross, tare, net] = [lookOf('grossLbs'), lookOf('tareLbs'), lookOf('netLbs')];
  const [moisture, testWeight] = [lookOf('moisturePct'), lookOf('testWeight')];
  const [dockage, foreign] = [lookOf('dockagePct'), lookOf('foreignMaterialPct')];
  const isNetWorkedOut = form.values.grossLbs !== '' && form.values.tareLbs !== '';
  return (
    <>
      <Panel>
        <Pair looks={[number, date]} min={190}>
          <TextField {...number} autoFocus={startsTyping} input={{ autoCapitalize: 'characters' }} />
          <DateField {...date} />
        </Pair>
        <Pair looks={[buyer, crop]} min={280}>
          <BuyerField {...buyer} />
          <CropField {...crop} />
        </Pair>
        <UnlistedCrop />
      </Panel>
      <Later atOnce={isWide || ticket.photoKey === null}>
        <Panel title="Weight">
          <Pair looks={[gross, tare]}>
            <NumberField {...gross} unit="lbs" whole />
            <NumberField {...tare} unit="lbs" whole />
          </Pair>
          {isNetWorkedOut ? (
            <Input {...net} suffix="lbs" value={typed(figured.netLbs)} onChange={() => undefined} disabled />
          ) : (
            <NumberField {...net} unit="lbs" whole />
          )}
          <BushelsField look={lookOf('netBushels')} />
        </Panel>
      </Later>
      <Later atOnce={isWide}>
        <Panel title="Grade">
          <Pair looks={[moisture, testWeight]}>
            <NumberField {...moisture} unit="%" />
            <NumberField {...testWeight} unit="lbs/bu" />
          </Pair>
          <Pair looks={[dockage, foreign]}>
            <NumberField {...dockage} unit="%" />
            <NumberField {...foreign} unit="%" />
          </Pair>
        </Panel>
      </Later>
    </>
  );
}
