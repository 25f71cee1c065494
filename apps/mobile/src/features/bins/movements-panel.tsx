import {
  type Bin,
  binHistory,
  type FarmReader,
  formatBushels,
  formatDay,
  type HistoryLine,
  type Movement,
  showPlain,
  type Ticket,
} from '@grain/ledger';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pause from 'lucide-react-native/icons/pause';
import { type ReactElement, useState } from 'react';

import { ExportButton } from '@/features/export';
import { PagedPanel, useNames } from '@/features/lists';
import { PendingMark } from '@/features/sync';
import { Chip, Row, Stack, Text } from '@/ui';

import { movementTitle } from './bin-words';
import { MovementSheet } from './movement-sheet';

type Line = HistoryLine & { ticket: Ticket | undefined };

async function readLines(farm: FarmReader, bin: Bin, limit: number): Promise<Line[]> {
  const lines = await binHistory(farm, bin, limit);
  return Promise.all(
    lines.map(async (line) => ({
      ...line,
      ticket: line.movement.ticketId ? await farm.get('tickets', line.movement.ticketId) : undefined,
    })),
  );
}

function MovementRow({ line, onOpen }: { line: Line; onOpen: () => void }): ReactElement {
  const { movement, balanceBu, overdrawnBu, ticket } = line;
  const { changeBu, status } = movement;
  const names = useNames();
  const facts = [
    formatDay(movement.date),
    ticket?.ticketNo && `#${ticket.ticketNo}`,
    movement.netLbs && showPlain('pounds', movement.netLbs),
    showPlain('percent', movement.moisturePct),
    movement.truck,
    overdrawnBu > 0 && `${formatBushels(overdrawnBu)} bu more than the book had`,
    movement.note,
  ];
  return (
    <Row
      title={movementTitle(movement, names, ticket)}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={ticket ? () => router.push(`/tickets/${ticket.id}`) : movement.ticketId ? undefined : onOpen}
      testID="movement-row"
      value={
        <Stack gap="none" align="flex-end">
          <Text
            variant="strong"
            tabular
            color={status === 'applied' ? 'ink' : 'muted'}
            style={status === 'void' && { textDecorationLine: 'line-through' }}
          >
            {changeBu < 0 ? '−' : '+'}
            {formatBushels(Math.abs(changeBu))}
          </Text>
          {balanceBu !== null && (
            <Text variant="secondary" tabular>
              {formatBushels(balanceBu)} bu
            </Text>
          )}
          {status === 'void' && <Chip label="Void" tone="danger" icon={Ban} />}
          {status === 'held' && <Chip label="Held" tone="warning" icon={Pause} />}
          <PendingMark table="movements" id={movement.id} compact />
        </Stack>
      }
    />
  );
}

export function MovementsPanel({ bin }: { bin: Bin }): ReactElement {
  const [open, setOpen] = useState<Movement>();
  return (
    <>
      <PagedPanel
        title="Movements"
        testID="movements"
        aside={
          <ExportButton
            kind="secondary"
            name={`${bin.name} movements`}
            table="movements"
            rows={(farm) => farm.range('movements', { index: 'byBin', key: [bin.id] })}
          />
        }
        read={(farm, limit) => readLines(farm, bin, limit)}
        deps={[bin]}
        row={(line) => (
          <MovementRow key={line.movement.id} line={line} onOpen={() => setOpen(line.movement)} />
        )}
        empty={{ title: 'Nothing has moved yet', detail: 'Log an In for the grain that is in this bin now.' }}
      />
      {open && <MovementSheet movement={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
