import { type Contract, exact, itemByName, nameKeyOf, plainNumber } from '@grain/ledger';
import { readPricings } from '../pricings-cell';
import type { Values } from '../reading/field';
import type { ReadRow } from '../reading/read-rows';
import { CONTRACT_FIELDS } from './contract-fields';
import { cropYearOf } from './crop-year';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  remarksOf,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { openBalance } from './opening-balance';
import { type Changes, reconcile, together } from './reconcile';
import { isYes } from './shared-fields';

type ContractValues = Values<typeof CONTRACT_FIELDS>;
type ContractRow = ReadRow<typeof CONTRACT_FIELDS>;

const AS_WRITTEN = [
  'contractNo',
  'bushels',
  'startDate',
  'endDate',
  'basis',
  'feePerBu',
  'futuresMonth',
  'pricedOn',
  'priceBy',
  'payOn',
  'signedOn',
  'notes',
] as const;

const TYPES: [Contract['type'], RegExp][] = [
  ['hta', /hta|hedge|futures(only|fixed|first)|nobasis/],
  ['basis', /basis/],
  ['forward', /forward|fwd|flat|fixed|^priced/],
  ['cash', /cash|spot/],
];

/** With no type given, the prices tell it. One that is not known is left for the ledger to name. */
function typeOf({ type, pricePerBu, futuresPrice, basis }: ContractValues): string {
  if (type) return TYPES.find(([, spelling]) => spelling.test(nameKeyOf(type)))?.[0] ?? type;
  if (pricePerBu || (basis === null) === !futuresPrice) return 'forward';
  return futuresPrice ? 'hta' : 'basis';
}

const FILLED = /^(filled|full|complete|delivered|done|finished|settled|paid)/i;
/** No basis is this far above futures, and no cash price of grain this low. */
const MOST_BASIS = 1.5;

/** A book has one Price column for every type. An HTA's is its futures, and a basis contract's may be its basis. */
function pricesOf(
  values: ContractValues,
): Pick<ContractValues, 'pricePerBu' | 'futuresPrice' | 'basis'> | undefined {
  // Books show an unpriced contract as $0.
  const [price, futuresPrice, type] = [
    values.pricePerBu || null,
    values.futuresPrice || null,
    typeOf(values),
  ];
  const given = { pricePerBu: price, futuresPrice, basis: values.basis };
  if (price === null || values.id !== null) return given;
  if (type === 'basis' && price < MOST_BASIS)
    return { ...given, pricePerBu: null, basis: values.basis ?? price };
  if (type !== 'hta') return given;
  if (futuresPrice) return { ...given, pricePerBu: price === futuresPrice ? null : price };
  return values.basis ? undefined : { pricePerBu: null, futuresPrice: price, basis: null };
}

/** A blank is left out, so that the ledger gives it its usual value. An export's blanks are meant. */
function changesOf(values: ContractValues, links: Changes): Changes {
  const isClosed = /^(closed|cancel|void|washed|bought back)/i.test(values.status ?? '');
  const changes = {
    ...Object.fromEntries(AS_WRITTEN.map((field) => [field, values[field]])),
    ...links,
    ...pricesOf(values),
    ...(isClosed && { status: 'closed', closedOn: values.closedOn, archived: isYes(values.archived) }),
    type: typeOf(values),
    cropYear: cropYearOf(values),
  };
  return values.id
    ? changes
    : Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== null));
}

async function withDelivered(work: ImportWork, row: ContractRow, id: string): Promise<RowResult> {
  const { deliveredBu, remainingBu, status } = row.values;
  const contract = (await work.dryRun.farm.get('contracts', id)) as Contract;
  const leftBu = remainingBu ?? (FILLED.test(status ?? '') ? 0 : contract.bushels);
  const bushels = deliveredBu ?? exact.subtract(contract.bushels, leftBu);
  if (bushels && row.values.id === null) return openBalance(work, row, contract, bushels);
  if (bushels && contract.deliveredBu === 0)
    work.notes.add(
      'These contracts were exported from Grain Tickets, so their deliveries come with their tickets. Import those next.',
    );
  return { outcome: 'there' };
}

async function begin(work: ImportWork): Promise<(row: ContractRow, id: string) => Promise<RowResult>> {
  const { farm, lists, dryRun, claimed, earlier } = work;
  const byNumber = new Map<string, Contract[]>();
  for (const contract of await farm.range('contracts', { index: 'byEndDate' })) {
    const number = plainNumber(contract.contractNo);
    if (!claimed.has(contract.id)) byNumber.set(number, [...(byNumber.get(number) ?? []), contract]);
  }
  const leftOver = await earlier.leftOver('contracts', claimed);
  const inFile = new Map<string, number>();

  /** A second copy would commit the same grain twice. But a word such as "Cash" is no number, and many may have it. */
  function claim(
    { contractNo, startDate, endDate, bushels }: ContractValues,
    buyerIds: unknown[],
  ): Contract | undefined {
    const isFree = (other: Contract): boolean => !claimed.has(other.id) && buyerIds.includes(other.buyerId);
    const isSame = (other: Contract): boolean => other.startDate === startDate && other.bushels === bushels;
    const overlaps = (other: Contract): boolean =>
      other.startDate <= (endDate ?? '') && (startDate ?? '') <= other.endDate;
    const mayBeCorrected = (other: Contract): boolean =>
      /\d/.test(other.contractNo) || leftOver.some(({ id }) => id === other.id);
    const namesakes = (byNumber.get(plainNumber(contractNo ?? '')) ?? []).filter(isFree);
    const known =
      namesakes.find(isSame) ??
      namesakes.filter(mayBeCorrected).find((other) => overlaps(other) || other.bushels === bushels) ??
      leftOver.filter(isFree).find(isSame);
    if (known) claimed.add(known.id);
    return known;
  }

  async function update(
    row: ContractRow,
    stored: Contract,
    changes: Changes,
    uses: (string | null)[],
  ): Promise<RowResult> {
    const wanted = { ...changes };
    if (!row.values.type) delete wanted.type;
    if (plainNumber(String(wanted.contractNo)) === plainNumber(stored.contractNo)) delete wanted.contractNo;
    const updated = await reconcile(work, row, {
      table: 'contracts',
      stored,
      name: stored.contractNo,
      wanted,
      uses,
    });
    const isDisputed = updated.outcome !== 'updated' && Boolean(updated.problems?.length);
    return isDisputed ? updated : together(updated, await withDelivered(work, row, stored.id));
  }

  return async (row, id) => {
    const { values } = row;
    const isExported = values.id !== null;
    if (row.problems.length > 0) return skipped(...row.problems);
    if (!pricesOf(values))
      return skipped(
        row.about(
          'pricePerBu',
          'On an HTA with a basis, this could be the futures or the cash price. Add a Futures column',
        ),
      );
    const buyer = await lists.buyer(values.buyer, isExported);
    const crop = await lists.crop(values.crop, values.lbsPerBu, isExported);
    const unknown = unfound(row, { buyer, crop });
    if (unknown.length > 0) return skipped(...unknown);

    // Whether a seller is ours decides whose money this is, so one is never made up.
    const seller = isExported && values.seller ? await itemByName(farm, 'owners', values.seller) : null;
    if (seller === undefined)
      return skipped(row.about('seller', 'Add this owner under Settings, Owners, then import again'));

    const known = (await dryRun.farm.get('contracts', id)) ?? claim(values, [buyer.id, buyer.like?.id]);
    const buyerId = known && known.buyerId === buyer.like?.id ? known.buyerId : buyer.id;
    const [changes, uses] = [
      changesOf(values, { buyerId, crop: crop.id, ownerId: seller?.id ?? null }),
      [buyerId, crop.id],
    ];
    if (known) return update(row, known, changes, uses);

    const attempt = await dryRun.add(
      { name: 'contract.save', input: { id, isNew: true, changes } },
      { uses, isExported },
    );
    if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
    const contract = (await dryRun.farm.get('contracts', id)) as Contract;
    const { contractNo: name, endDate: date, bushels, type: status } = contract;
    const added = { id, name, date, buyer: values.buyer, crop: contract.crop, bushels, status };
    const problems = (await withDelivered(work, row, id)).problems ?? [];
    for (const command of readPricings(id, values.pricings)) {
      const priced = await dryRun.add(command);
      if (!priced.ok) problems.push(row.about('pricings', priced.refusal.message));
    }
    const key = `${contract.buyerId} ${plainNumber(name)} ${contract.startDate}`;
    if (!isExported && inFile.has(key))
      problems.push(row.about('contractNo', `Row ${inFile.get(key)} has this contract too`));
    else if (/\d/.test(name)) problems.push(...remarksOf(attempt.remarks));
    inFile.set(key, row.number);
    return { outcome: 'saved', problems, added };
  };
}

export const contractImport: ImportKind<typeof CONTRACT_FIELDS> = {
  table: 'contracts',
  permission: 'finance',
  fields: CONTRACT_FIELDS,
  needs: [['contractNo'], ['bushels'], ['startDate', 'period'], ['endDate', 'period']],
  complete(values) {
    const [first = null, last = null] = values.period?.split('/') ?? [];
    values.startDate ??= first;
    values.endDate ??= last;
  },
  facts: ({ buyer, contractNo, startDate, bushels }) => [
    nameKeyOf(buyer ?? ''),
    plainNumber(contractNo ?? ''),
    startDate,
    bushels,
  ],
  begin,
};
