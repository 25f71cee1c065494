import { countOf, type Ticket, wasRead } from '@grain/ledger';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { LOAD_TO_BIN, useHaulsToBins } from '@/features/loads/load-link';
import { useFarm, useFarmQuery } from '@/features/session';
import { ShrinkCheck } from '@/features/terms';
import { Button, Form, Later, Screen, Stack, useIsWide } from '@/ui';

import { BesidePhoto, useTicketPhoto } from '../ticket-photo';
import { AFTER_SAVE, draftsAfter, reviewNext } from './after-save';
import { AllocationFields, OtherFields } from './allocation-fields';
import { DiscardButton } from './discard-button';
import { KeptDraft } from './kept-draft';
import { sized } from './part-values';
import { DoubtfulFields, PrintedFields } from './printed-fields';
import { ReadingNotices } from './reading-notices';
import { SaveButtons } from './save-buttons';
import { saySaved } from './say-saved';
import { useContractChoices } from './use-contract-choices';
import { DoubtsContext, useDoubts } from './use-doubts';
import { useJustOpened } from './use-just-opened';
import { useLooks } from './use-looks';
import { type Pinned, usePinned } from './use-pinned';
import { useSaveTicket } from './use-save-ticket';
import { TicketFormContext, useOpenTicket, useTicketForm } from './use-ticket-form';

interface PageProps {
  isStored: boolean;
  isInTurn: boolean;
  /** The Drafts still to review after this one, when going through them in turn. */
  queue: Ticket[] | undefined;
  /** Saves, and then goes somewhere other than usual. */
  saveThen: (go: () => void) => Promise<void>;
  /** Stores what was typed, so that a new photo's reading is held against it. */
  keepTyped: () => Promise<unknown>;
}

function TicketPage({ isStored, isInTurn, queue, saveThen, keepTyped }: PageProps): ReactElement {
  const { form, ticket, figured, isReview } = useOpenTicket();
  const photo = useTicketPhoto(ticket);
  const lookOf = useLooks(photo.photo);
  const choices = useContractChoices();
  const [next] = queue ?? [];
  const hasPhoto = ticket.photoKey !== null;
  const again = hasPhoto
    ? { label: 'Save and scan next', onPress: () => saveThen(AFTER_SAVE.scan) }
    : { label: 'Save and add another', onPress: () => saveThen(AFTER_SAVE.another) };
  const skip = next && { label: 'Skip for now', onPress: () => reviewNext(next) };

  const isHeld = useJustOpened(isInTurn);
  const isWide = useIsWide();
  const haulsToBins = useHaulsToBins();
  const pinned = usePinned();
  const afterFields = { save: !pinned.save, doubts: !pinned.doubts, others: !pinned.others };
  const buttons = (parts: Pinned): ReactElement => (
    <SaveButtons
      parts={parts}
      isHeld={isHeld}
      label={next ? 'Save and review next' : 'Save'}
      choices={choices}
      second={queue ? skip : isReview ? again : undefined}
    />
  );

  // After a scan, what is left to do comes first. A ticket that is typed follows the order of its paper.
  const isScanned = isReview && wasRead(ticket);
  const takeBushels = (bushels: string): void => void form.setFieldValue('netBushels', bushels);
  const allocation = (
    <>
      <ShrinkCheck
        ticket={{ ...figured, allocations: sized(form.values.allocations, figured.netBushels) }}
        onUse={ticket.aiFields.netBushels?.value ? undefined : takeBushels}
      />
      <AllocationFields lookOf={lookOf} choices={choices} />
    </>
  );

  return (
    <Screen
      title={isReview ? (isStored ? 'Review ticket' : 'New ticket') : 'Edit ticket'}
      subtitle={next && `${countOf(queue?.length ?? 0, 'more Draft')} after this`}
      scroll={false}
      width={hasPhoto ? 'page' : 'form'}
      actions={isReview && isStored && <DiscardButton onDiscarded={() => reviewNext(next)} />}
      footer={pinned.save && buttons(pinned)}
    >
      <BesidePhoto
        ticket={ticket}
        photo={photo}
        beforeRetake={keepTyped}
        notices={<ReadingNotices onDiscarded={() => reviewNext(next)} />}
      >
        <DoubtfulFields lookOf={lookOf} />
        {isScanned && allocation}
        {isReview && isStored && haulsToBins && (
          <Button
            {...LOAD_TO_BIN}
            label="It went into our own bin"
            onPress={() => router.replace(`/bins/load?ticket=${ticket.id}`)}
          />
        )}
        <Later atOnce={isWide || !isScanned}>
          <PrintedFields lookOf={lookOf} />
        </Later>
        <Later atOnce={isWide}>
          {!isScanned && allocation}
          <OtherFields />
        </Later>
        {afterFields.others && <Stack gap="sm">{buttons(afterFields)}</Stack>}
      </BesidePhoto>
    </Screen>
  );
}

interface TicketFormProps {
  id: string;
  /** Null for a ticket that is not stored yet. */
  stored: Ticket | null;
  /** Save leads on to the next Draft. */
  isInTurn?: boolean;
}

/** One form reviews a scan, enters a ticket by hand and edits a saved one. */
export function TicketForm({ id, stored, isInTurn = false }: TicketFormProps): ReactElement {
  const { records } = useFarm();
  const { save, keepDraft } = useSaveTicket();
  const queue = useFarmQuery(async (farm) => (isInTurn ? draftsAfter(farm, id) : undefined), [id, isInTurn]);
  const elsewhere = useRef<() => void>(undefined);

  const open = useTicketForm(id, stored, async (saving, helpers) => {
    if (!(await save(saving, helpers))) return;
    void saySaved(records.farm, id);
    if (elsewhere.current) elsewhere.current();
    else if (saving.isReview) reviewNext(queue?.[0]);
    else AFTER_SAVE.back();
  });

  const doubts = useDoubts(open);
  const keepTyped = async (): Promise<boolean> =>
    open.isReview && stored !== null && open.form.dirty && keepDraft(open);

  async function saveThen(go: () => void): Promise<void> {
    elsewhere.current = go;
    await open.form.submitForm();
    elsewhere.current = undefined;
  }

  return (
    <TicketFormContext value={open}>
      <KeptDraft keepDraft={keepDraft} />
      <Form form={open.form} guard={!open.isReview}>
        <DoubtsContext value={doubts}>
          <TicketPage
            isStored={stored !== null}
            isInTurn={isInTurn}
            queue={queue}
            saveThen={saveThen}
            keepTyped={keepTyped}
          />
        </DoubtsContext>
      </Form>
    </TicketFormContext>
  );
}
