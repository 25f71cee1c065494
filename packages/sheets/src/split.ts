/** A load's parts in one cell: `373.81 bu contract "F-101"; 584.4 bu spot for "Hill LLC" at 4.52 sold 2026-11-02`. */
import { type Part, sizedParts, type Ticket } from '@grain/ledger';
import type { Names } from './export/names';

export interface SplitPart extends Pick<Part, 'kind' | 'bushels' | 'unitPrice' | 'soldOn'> {
  contractNo: string | null;
  /** Written only where the number alone could mean another. */
  contractId: string | null;
  owner: string | null;
}

const PART =
  /\s*(?:([\d.]+) bu )?(?:contract "((?:[^"]|"")*)"(?: #([\w:-]+))?|(spot|storage|landlord))(?: for "((?:[^"]|"")*)")?(?: at ([\d.]+))?(?: sold ([\d-]+))?\s*(?:;|$)/giy;

function quote(name: string = ''): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function unquote(name: string | undefined): string | null {
  return name?.replaceAll('""', '"') ?? null;
}

/** Null for a load that the Contract and Price columns describe in full. */
export function writeSplit(ticket: Ticket, names: Names): string | null {
  const parts = sizedParts(ticket);
  const isPlain = ({ kind, contractId, unitPrice, soldOn, ownerId }: Part): boolean =>
    !soldOn &&
    !names.sharesNumber(contractId) &&
    (!ownerId || kind === 'contract') &&
    kind !== 'landlord' &&
    (kind !== 'spot' || unitPrice !== null);
  if (parts.length === 1 && parts.every(isPlain)) return null;
  return parts
    .map(({ kind, bushels, contractId, ownerId, unitPrice, soldOn }) =>
      [
        bushels >= 0 && `${bushels} bu`,
        kind,
        contractId ? quote(names.contract(contractId)) : ownerId && `for ${quote(names.owner(ownerId))}`,
        names.sharesNumber(contractId) && `#${contractId}`,
        unitPrice && `at ${unitPrice}`,
        soldOn && `sold ${soldOn}`,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join('; ');
}

/** Undefined when the text is not a split. */
export function readSplit(text: string): SplitPart[] | undefined {
  const matches = [...text.matchAll(PART)];
  if (matches.reduce((length, [whole]) => length + whole.length, 0) < text.length) return undefined;
  return matches.map(
    ([, bushels, contractNo, contractId = null, kind = 'contract', owner, price, soldOn = null], at) => ({
      kind: kind.toLowerCase() as Part['kind'],
      // The last part is whatever is left.
      bushels: bushels && at < matches.length - 1 ? Number(bushels) : null,
      contractNo: unquote(contractNo),
      contractId,
      owner: unquote(owner),
      unitPrice: price ? Number(price) : null,
      soldOn,
    }),
  );
}
