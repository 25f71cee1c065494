import { originalsOf, shownOriginal, type Ticket } from '@grain/ledger';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { PhotoViewer, useStoredPhoto } from '@/features/photos';
import { mayReplacePhoto, useScanner, whyNotKept } from '@/features/scan';
import { Button, Chip, goBack, Heading, Inline, Notice, Screen, Stack } from '@/ui';

import { MissingTicket } from './missing-ticket';
import { ticketTitle } from './open-ticket';
import { useMayEdit } from './ticket-photo';
import { useTicket } from './use-ticket';

const HEIGHT = 380;

function Original({
  ticket,
  originalId,
  title,
}: {
  ticket: Ticket;
  originalId: string;
  title: string;
}): ReactElement {
  const photo = useStoredPhoto({ kind: 'ticket', id: ticket.id, originalId });
  const scanner = useScanner();
  const mayEdit = useMayEdit(ticket);
  const [problem, setProblem] = useState<string>();
  const isShown = originalId === shownOriginal(ticket);

  async function use(): Promise<void> {
    if (!(await mayReplacePhoto(ticket))) return;
    await scanner
      .restore(ticket.id, originalId)
      .then(goBack, (error: unknown) => setProblem(whyNotKept(error)));
  }
  return (
    <Stack gap="sm">
      <Inline spread>
        <Heading variant="label">{title}</Heading>
        {isShown && <Chip tone="good" label="On the ticket" />}
      </Inline>
      {problem && <Notice tone="danger" message={problem} />}
      <PhotoViewer photo={photo} label={`${title}, as taken`} height={HEIGHT}>
        {!isShown && mayEdit && photo.photo && (
          <Button kind="steel" size="small" label="Use this photo" onPress={use} />
        )}
      </PhotoViewer>
    </Stack>
  );
}

/** Every photo of a ticket as it was taken, newest first. */
export function OriginalsScreen(): ReactElement {
  const ticket = useTicket(useLocalSearchParams<{ id: string }>().id);
  if (!ticket) return <MissingTicket isLoading={ticket !== null} />;
  const originals = originalsOf(ticket).map((originalId, at) => (
    <Original key={originalId} ticket={ticket} originalId={originalId} title={`Photo ${at + 1}`} />
  ));
  return (
    <Screen title="Photos as taken" subtitle={ticketTitle(ticket)} width="form">
      {originals.length > 0 ? originals.reverse() : <Notice message="This ticket has no photo." />}
    </Screen>
  );
}
