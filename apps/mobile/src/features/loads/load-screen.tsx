import {
  doubtsOf,
  endOfPath,
  type FarmReader,
  type NextLoad,
  nextLoad,
  readingOn,
  type Ticket,
  wasRead,
} from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { newNameIn, useNames } from '@/features/lists';
import { useFarm, useFarmQuery, useToday } from '@/features/session';
import { BesidePhoto, useTicketPhoto } from '@/features/tickets/ticket-photo';
import { Button, Form, LoadingScreen, Notice, Screen, SubmitButton } from '@/ui';

import { LoadFields } from './load-fields';
import { type LoadValues, printedValues, rememberedValues } from './load-values';
import { describeLoad } from './load-words';
import { useLoadForm } from './use-load-form';

const TITLE = 'Load to bin';

interface Start {
  next: NextLoad;
  remembered: LoadValues;
}

/** A bin whose page this was opened from comes before the remembered one. A farm's only bin needs no choosing. */
async function readStart(farm: FarmReader, userId: string, today: string, binId?: string): Promise<Start> {
  const next = await nextLoad(farm, userId, today);
  const values = rememberedValues(next, today);
  const bins = (await farm.range('bins', { index: 'all' })).filter(({ archived }) => !archived);
  const bin =
    bins.find(({ id }) => id === (binId ?? values.binId)) ?? (bins.length === 1 ? bins[0] : undefined);
  const held = bin && (await endOfPath(farm, bin)).crop;
  const isSameCrop = !binId || !held || held === values.crop;
  const other = !isSameCrop && { crop: held, fieldId: '', moisturePct: '' };
  return {
    next,
    remembered: { ...values, binId: bin?.id ?? '', crop: values.crop || (held ?? ''), ...other },
  };
}

function WithPhoto({ ticket, children }: { ticket: Ticket; children: ReactNode }): ReactElement {
  return (
    <BesidePhoto ticket={ticket} photo={useTicketPhoto(ticket)} notices={null}>
      {children}
    </BesidePhoto>
  );
}

function LoadForm({ start, ticket }: { start: Start; ticket: Ticket | undefined }): ReactElement {
  const names = useNames();
  const today = useToday();
  // What was remembered stays as it was when the form opened, though other people's loads come in.
  const [{ next, remembered }] = useState(start);
  const values = useMemo(
    () => ({ ...remembered, ...(ticket && printedValues(ticket)) }),
    [remembered, ticket],
  );
  const { form, preview } = useLoadForm(values, ticket?.id);
  const doubts = ticket && (wasRead(ticket) ? doubtsOf(readingOn(ticket), today) : {});
  const fields = <LoadFields next={next} doubts={doubts} />;
  const misfit = !form.isSubmitting && preview?.load?.status === 'held' && preview.notices[0]?.message;
  const scan = (
    <Button
      kind="steel"
      size="small"
      label="Scan"
      spoken="Scan our own scale ticket"
      icon={ScanLine}
      onPress={() => router.replace('/scan?into=bin')}
    />
  );
  return (
    <Form form={form}>
      <Screen
        title={TITLE}
        width={ticket ? 'page' : 'form'}
        scroll={!ticket}
        actions={!ticket && scan}
        footer={
          <>
            {misfit && <Notice tone="warning" message={misfit} />}
            <SubmitButton
              label="Save"
              size="main"
              detail={preview?.load && describeLoad(preview.load, names, newNameIn(form.values.fieldId))}
            />
          </>
        }
      >
        {ticket ? <WithPhoto ticket={ticket}>{fields}</WithPhoto> : fields}
      </Screen>
    </Form>
  );
}

/** `?bin=ID` starts with that bin. `?ticket=ID` takes its weights from a Draft. */
export function LoadScreen(): ReactElement {
  const { bin: binId, ticket: ticketId } = useLocalSearchParams<{ bin?: string; ticket?: string }>();
  const { member } = useFarm();
  const today = useToday();
  const read = useFarmQuery(
    async (farm) => ({
      start: await readStart(farm, member.id, today, binId),
      ticket: ticketId ? await farm.get('tickets', ticketId) : undefined,
    }),
    [binId, ticketId],
  );
  return read ? <LoadForm {...read} /> : <LoadingScreen title={TITLE} />;
}
