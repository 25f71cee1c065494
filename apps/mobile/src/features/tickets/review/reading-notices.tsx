import { formatNumber, type Ticket, wasRead } from '@grain/ledger';
import type { ReadErrorCode } from '@grain/reader';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { useScan, useScanner, waitsForSignal } from '@/features/scan';
import { useFarm, useFlags, useStoreValue } from '@/features/session';
import { Button, ButtonRow, Notice } from '@/ui';

import { retakePhoto } from '../open-ticket';
import { TwinNotice } from './twin-notice';
import { useOpenTicket } from './use-ticket-form';

const ADVICE: Partial<Record<ReadErrorCode, string>> = {
  unreadable: 'The photo is kept. A sharper one, with the whole ticket in it, may read.',
  timeout: 'Reading took too long. The photo is kept.',
  unavailable: 'The reader couldn’t start on this device. The photo is kept.',
};

const NO_SIGNAL = 'The photo is kept, and is read again when the signal is back.';

function ReadingState(): ReactElement | null {
  const { ticket } = useOpenTicket();
  const scanner = useScanner();
  const scan = useScan(ticket.id);
  const { isReading, failure } = scan ?? {};
  const farm = useFarm();
  const isOffline = useStoreValue(farm, () => farm.records.status.online === false);
  const isReaderOn = useFlags().ai_extraction_enabled;
  const read = (): Promise<boolean> => scanner.read(ticket.id);

  if (isReading) {
    return <Notice icon={ScanText} title="Reading ticket…" message="Whatever you type meanwhile is kept." />;
  }
  if (failure && failure !== 'cancelled') {
    return (
      <Notice
        tone="warning"
        title="Couldn't read ticket — enter manually"
        message={isOffline && waitsForSignal(scan) ? NO_SIGNAL : (ADVICE[failure] ?? 'The photo is kept.')}
      >
        <ButtonRow>
          <Button size="small" label="Read again" onPress={read} />
          <Button size="small" label="Retake" onPress={() => retakePhoto(ticket.id)} />
        </ButtonRow>
      </Notice>
    );
  }
  if (ticket.photoKey === null || wasRead(ticket)) return null;
  if (!isReaderOn) return <Notice message="Reading is turned off. The photo is kept: type the ticket in." />;
  return (
    <Notice icon={ScanText} message="This photo has not been read.">
      <Button size="small" label="Read it now" onPress={read} />
    </Notice>
  );
}

/** The printed net is held against the weights as they now stand, so correcting a misread one ends the warning. */
function sumProblem({ aiFields, grossLbs, tareLbs, netLbs }: Ticket): string | undefined {
  const printed = aiFields.printedNetLbs?.value;
  if (typeof printed !== 'number' || !grossLbs || tareLbs === null || !netLbs || printed === netLbs)
    return undefined;
  const [gross, tare, net] = [grossLbs, tareLbs, netLbs].map(formatNumber);
  return `${gross} − ${tare} is ${net} lbs, but the ticket prints ${formatNumber(printed)}. Ask at the scale before you leave.`;
}

/** What to know about the read before trusting the fields below. */
export function ReadingNotices({ onDiscarded }: { onDiscarded: () => void }): ReactElement | null {
  const open = useOpenTicket();
  if (!open.isReview) return null;

  const sum = sumProblem(open.figured);
  const unit = open.ticket.aiFields.weightUnit?.value;
  return (
    <>
      <ReadingState />
      <TwinNotice onDiscarded={onDiscarded} />
      {sum && <Notice tone="danger" title="The printed weights don’t add up" message={sum} />}
      {unit && (
        <Notice
          tone="warning"
          title={`This ticket is in ${unit === 'kg' ? 'kilograms' : 'tonnes'}`}
          message="Its weights were turned into pounds. Any that you type must be pounds too."
        />
      )}
    </>
  );
}
