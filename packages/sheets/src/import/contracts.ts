import { type Command, type Contract, exact, itemByName, nameKeyOf, plainNumber } from '@grain/ledger';
import { readPricings } from '../pricings-cell';
import type { Values } from '../reading/field';
import type { CellProblem, ReadRow } from '../reading/read-rows';
import { CONTRACT_FIELDS } from './contract-fields';
import { cropYearOf } from './crop-year';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { OPENING_NOTE, openingTicketId } from './opening-balance';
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

function saveOf(
  id: string,
  values: ContractValues,
  links: Record<'buyerId' | 'crop' | 'ownerId', string | null>,
): Command {
  const terms = Object.fromEntries(AS_WRITTEN.map((field) => [field, values[field]]));
  const isClosed = /^(closed|cancel)/i.test(values.status ?? '');
  const changes = {
    ...terms,
    ...links,
    // Books show an unpriced contract as $0.
    ...{ pricePerBu: values.pricePerBu || null, futuresPrice: values.futuresPrice || null },
    ...(isClosed && { status: 'closed', closedOn: values.closedOn, archived: isYes(values.archived) }),
    type: typeOf(values),
    cropYear: cropYearOf(values),
  };
  return { name: 'contract.save', input: { id, isNew: true, changes } };
}

/** What was hauled before now becomes one marked ticket, with bushels and no weights. */
async function openBalance(
  { dryRun, notes }: ImportWork,
  row: ContractRow,
  contract: Contract,
): Promise<CellProblem[]> {
  const { id, deliveredBu, remainingBu } = row.values;
  const netBushels = deliveredBu ?? exact.subtract(contract.bushels, remainingBu ?? contract.bushels);
  if (!netBushels) return [];
  if (id !== null) {
    notes.add(
      'These contracts were exported from Grain Tickets, so their deliveries come with their tickets. Import those next.',
    );
    return [];
  }
  const { today } = dryRun.importer;
  const { buyerId, crop, cropYear, endDate } = contract;
  const date = endDate < today ? endDate : today;
  const changes = {
    status: 'reviewed',
    isOpeningBalance: true,
    note: OPENING_NOTE,
    contractId: contract.id,
    buyerId,
    crop,
    cropYear,
    date,
    netBushels,
  };
  const attempt = await dryRun.add({
    name: 'ticket.save',
    input: { id: openingTicketId(contract.id), isNew: true, changes },
  });
  if (!attempt.ok)
    return [
      row.about(
        deliveredBu === null ? 'remainingBu' : 'deliveredBu',
        `No opening balance was made. ${attempt.refusal.message}`,
      ),
    ];
  notes.add(
    'Bushels already delivered become one “Opening balance” ticket on each contract. They show as owed until you record what was paid.',
  );
  return [];
}

async function begin(work: ImportWork): Promise<(row: ContractRow, id: string) => Promise<RowResult>> {
  const { farm, lists, dryRun, claimed } = work;
  const byNumber = new Map<string, Contract[]>();
  for (const contract of await farm.range('contracts', { index: 'byEndDate' })) {
    const number = plainNumber(contract.contractNo);
    if (!claimed.has(contract.id)) byNumber.set(number, [...(byNumber.get(number) ?? []), contract]);
  }

  const inFile = new Map<string, number>();

  return async (row, id) => {
    const { values } = row;
    const isExported = values.id !== null;
    if (await dryRun.farm.get('contracts', id)) return { outcome: 'there' };
    if (row.problems.length > 0) return skipped(...row.problems);
    const buyer = await lists.buyer(values.buyer, isExported);
    const crop = await lists.crop(values.crop, values.lbsPerBu, isExported);
    const unknown = unfound(row, { buyer, crop });
    if (unknown.length > 0) return skipped(...unknown);

    // Whether a seller is ours decides whose money this is, so one is never made up.
    const seller = isExported && values.seller ? await itemByName(farm, 'owners', values.seller) : null;
    if (seller === undefined)
      return skipped(row.about('seller', 'Add this owner under Settings, Owners, then import again'));

    const namesakes = (byNumber.get(plainNumber(values.contractNo ?? '')) ?? []).filter(
      (other) => !claimed.has(other.id) && [buyer.id, buyer.like?.id].includes(other.buyerId),
    );
    const same = namesakes.find(
      (other) => other.startDate === values.startDate && other.bushels === values.bushels,
    );
    if (same) {
      claimed.add(same.id);
      return { outcome: 'there' };
    }
    // A second copy would commit the same grain twice.
    if (
      namesakes.some(
        (other) => other.startDate <= (values.endDate ?? '') && (values.startDate ?? '') <= other.endDate,
      )
    ) {
      return skipped(
        row.about('contractNo', 'The farm has this contract, with other bushels or dates. Edit it there'),
      );
    }

    const links = { buyerId: buyer.id, crop: crop.id, ownerId: seller?.id ?? null };
    const attempt = await dryRun.add(saveOf(id, values, links), {
      uses: [buyer.id, crop.id],
      isExported,
    });
    if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
    const contract = (await dryRun.farm.get('contracts', id)) as Contract;
    const { contractNo: name, endDate: date, bushels, type: status } = contract;
    const added = { id, name, date, buyer: values.buyer, crop: contract.crop, bushels, status };
    const problems = await openBalance(work, row, contract);
    for (const command of readPricings(id, values.pricings)) {
      const priced = await dryRun.add(command);
      if (!priced.ok) problems.push(row.about('pricings', priced.refusal.message));
    }
    const key = `${contract.buyerId} ${plainNumber(name)} ${contract.startDate}`;
    if (!isExported && inFile.has(key))
      problems.push(row.about('contractNo', `Row ${inFile.get(key)} has this contract too`));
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
