import {
  type Contract,
  exact,
  type FarmReader,
  formatBushels,
  formatPrice,
  formatTwoDecimals,
  leftToDeliverBu,
  lotSaleId,
  type Movement,
  type SizedPart,
  sizedParts,
  spotSaleId,
  type Ticket,
} from '@grain/ledger';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';

import { BinGlyph } from '@/features/frame/bin-glyph';
import { useNames } from '@/features/lists';
import { useFarmQuery, useMay } from '@/features/session';
import { Chip, Figure, Panel, Row } from '@/ui';

import { KIND_NAMES } from '../review/part-values';

const ICONS = { contract: FileText, spot: Banknote, storage: Warehouse, landlord: Handshake };

function Bushels({ value }: { value: number }): ReactElement {
  return <Figure size="row" value={formatTwoDecimals(value)} unit="bu" />;
}

function progressOf(contract: Contract): string {
  if (contract.status === 'open') return `${formatBushels(leftToDeliverBu(contract))} bu left to deliver`;
  return contract.status === 'filled' ? 'Filled' : 'Closed';
}

function PartRow({ ticket, part }: { ticket: Ticket; part: SizedPart }): ReactElement {
  const { kind, contractId, unitPrice } = part;
  const contract = useFarmQuery((farm) => farm.get('contracts', contractId ?? ''), [contractId]);
  const owner = useNames().owner(part.ownerId);
  const isSale = useMay('finance') && kind === 'spot';
  const price = unitPrice === null ? 'No price yet' : `${formatPrice(unitPrice)} a bushel`;
  const place = kind === 'contract' ? `Contract ${contract?.contractNo ?? ''}` : KIND_NAMES[kind];
  const href = contract
    ? `/contracts/${contract.id}`
    : isSale && `/payments/sales/${part.lotId ? lotSaleId(part.lotId) : spotSaleId(ticket.id, part.id)}`;
  return (
    <Row
      icon={ICONS[kind]}
      title={owner ? (kind === 'landlord' ? owner : `${place}, for ${owner}`) : place}
      detail={contract ? progressOf(contract) : isSale ? price : undefined}
      value={<Bushels value={part.bushels} />}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}

interface BinEffect {
  binId: string;
  isHeld: boolean;
  changeBu: number;
}

/** What the ticket has done to each bin once its corrections are netted, and what is still held. */
async function binEffects(farm: FarmReader, ticketId: string): Promise<BinEffect[]> {
  const movements = await farm.range('movements', { index: 'bySource', key: [`ticket:${ticketId}`] });
  const effectOf = (binId: string, status: Movement['status']): BinEffect => ({
    binId,
    isHeld: status === 'held',
    changeBu: exact.sumOf(movements, (leg) =>
      leg.binId === binId && leg.status === status ? leg.changeBu : 0,
    ),
  });
  return [...new Set(movements.map((leg) => leg.binId))]
    .flatMap((binId) => [effectOf(binId, 'applied'), effectOf(binId, 'held')])
    .filter(({ changeBu }) => changeBu !== 0);
}

/** Where a ticket's bushels went, and what it did to the bins. */
export function TicketEffects({ ticket }: { ticket: Ticket }): ReactElement | null {
  const names = useNames();
  const bins = useFarmQuery((farm) => binEffects(farm, ticket.id), [ticket.id]) ?? [];
  const parts = ticket.status === 'reviewed' ? sizedParts(ticket) : [];
  if (parts.length + bins.length === 0) return null;
  return (
    <Panel title="Where it went" rows testID="effects">
      {parts.map((part) => (
        <PartRow key={part.id} ticket={ticket} part={part} />
      ))}
      {bins.map(({ binId, isHeld, changeBu }) => (
        <Row
          key={`${binId} ${isHeld}`}
          icon={BinGlyph}
          title={`${changeBu < 0 ? 'Out of' : 'Back into'} ${names.bin(binId)}`}
          detail={isHeld ? 'It does not fit the book figure, so the bin has not changed.' : undefined}
          value={<Bushels value={Math.abs(changeBu)} />}
          onPress={() => router.push(`/bins/${binId}`)}
        >
          {isHeld && <Chip tone="warning" label="Held: the bin needs a count" />}
        </Row>
      ))}
    </Panel>
  );
}
