/** A register of the checks that buyers have paid. A buyer's own sheet, load by load, is for the audit. */
import {
  type Check,
  checkName,
  type CommandInput,
  contractSaleId,
  deliveriesOf,
  exact,
  formatDay,
  formatDollars,
  nameKeyOf,
  numberKeyOf,
  PAYMENT_METHODS,
  plainNumber,
  sourceOfSale,
} from '@grain/ledger';
import type { Fields } from '../reading/field';
import type { CellProblem, ReadRow } from '../reading/read-rows';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  remarksOf,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { BUYER, CONTRACT_NO, CROP, STATUS } from './shared-fields';
import { liveId } from './steps';
import { meaningOf } from './ticket-status';

const CHECK_FIELDS = {
  reference: {
    label: 'Check number',
    kind: 'code',
    names: [
      'check no',
      'check',
      'cheque no',
      'reference',
      'ref no',
      'ref',
      'payment no',
      'ach no',
      'settlement no',
      'no',
    ],
  },
  date: {
    label: 'Date',
    kind: 'day',
    names: ['check date', 'date paid', 'payment date', 'date', 'deposit date', 'settlement date'],
  },
  buyer: { ...BUYER, names: [...BUYER.names, 'received from', 'payer', 'from'] },
  amount: {
    label: 'Amount received',
    kind: 'dollars',
    names: [
      'check amount',
      'net amount',
      'amount received',
      'amount paid',
      'net check',
      'received',
      'deposit',
      'net',
      'amount',
      'paid',
      'total',
    ],
  },
  grossAmount: {
    label: 'Before deductions',
    kind: 'dollars',
    names: ['gross amount', 'gross value', 'gross'],
  },
  deductions: { label: 'Deductions', kind: 'dollars', names: ['total deduction', 'deduction', 'charges'] },
  contractNo: CONTRACT_NO,
  ticketNo: { label: 'Ticket number', kind: 'code', names: ['ticket no', 'ticket'] },
  crop: CROP,
  method: { label: 'Method', kind: 'text', names: ['method', 'payment method', 'paid by'] },
  status: STATUS,
} as const satisfies Fields;

type CheckRow = ReadRow<typeof CHECK_FIELDS>;
type Line = CommandInput<'check.record'>['lines'][number];

function keyOf({ values: { buyer, reference, date } }: CheckRow): string | null {
  return reference && [nameKeyOf(buyer ?? ''), plainNumber(reference), date].join();
}

function deductedIn({ values: { amount, grossAmount, deductions } }: CheckRow): number {
  return grossAmount === null ? Math.abs(deductions ?? 0) : exact.subtract(grossAmount, amount ?? 0);
}

/** Where each row's money goes. `taken` is what the check's earlier rows put on each sale. */
async function linesOf(
  { dryRun: { farm }, lists, notes }: ImportWork,
  row: CheckRow,
  buyerId: string,
  taken: Map<string, number>,
): Promise<Line[] | CellProblem> {
  const { amount, contractNo, ticketNo, date } = row.values;
  let dollars = exact.add(amount ?? 0, deductedIn(row));
  const contracts = contractNo ? await farm.range('contracts', { index: 'byBuyer', key: [buyerId] }) : [];
  const contractSales = contracts.flatMap((contract) =>
    plainNumber(contract.contractNo) === plainNumber(contractNo ?? '') ? contractSaleId(contract.id) : [],
  );
  if (contractNo && contractSales.length === 0 && !(ticketNo || meaningOf(contractNo) === 'sold'))
    return row.about(
      'contractNo',
      'This buyer has no such contract. Import contracts and tickets before checks',
    );
  if (ticketNo) {
    const key = numberKeyOf(ticketNo);
    const sold = (await farm.range('tickets', { index: 'byNumber', from: key, to: key }))
      .flatMap((ticket) => (ticket.buyerId === buyerId ? deliveriesOf(ticket) : []))
      .filter(
        ({ destination }) =>
          destination &&
          sourceOfSale(destination) &&
          (contractSales.length === 0 || contractSales.includes(destination)),
      );
    const [only, another] = sold;
    if (only && !another) return [{ saleId: only.destination, ticketId: only.ticketId, dollars }];
    return row.about(
      'ticketNo',
      only
        ? 'This load is in more than one sale. Name its contract'
        : 'This buyer has no sold load with that number',
    );
  }
  if (contractSales.length === 1) return [{ saleId: contractSales[0], dollars }];

  notes.add('A check that names no contract or ticket pays its buyer’s oldest unpaid sales.');
  const crop = (await lists.crop(row.values.crop, null, false)).id;
  const lines: Line[] = [];
  for (const sale of await farm.range('sales', { index: 'byBuyer', key: [buyerId], to: date ?? undefined })) {
    const isNamed = contractNo
      ? contractSales.includes(sale.id) || (contractSales.length === 0 && !sale.contractId)
      : !sale.ownerId;
    const share = Math.min(dollars, exact.subtract(sale.balance ?? 0, taken.get(sale.id) ?? 0));
    if (share <= 0 || !isNamed || sale.crop !== (crop ?? sale.crop)) continue;
    lines.push({ saleId: sale.id, dollars: share });
    dollars = exact.subtract(dollars, share);
  }
  return dollars === 0 ? lines : [...lines, { dollars }];
}

async function begin(work: ImportWork): Promise<(row: CheckRow, id: string) => Promise<RowResult>> {
  const { farm, lists, dryRun, claimed, earlier } = work;
  const rowsOf = new Map<string | null, CheckRow[]>();
  for (const row of work.rows() as CheckRow[])
    if (keyOf(row)) rowsOf.set(keyOf(row), [...(rowsOf.get(keyOf(row)) ?? []), row]);
  const leftOver = new Set((await earlier.leftOver('checks', claimed)).map(({ id }) => id));

  async function knownCheck(
    buyerId: string,
    { reference, date }: CheckRow['values'],
    amount: number,
  ): Promise<Check | undefined> {
    const isIt = (check: Check): boolean => {
      const agreeing = [check.amount === amount, check.date === date].filter(Boolean).length;
      if (reference && check.reference)
        return plainNumber(reference) === plainNumber(check.reference) && agreeing > 0;
      return agreeing === 2 || (agreeing === 1 && leftOver.has(check.id));
    };
    const checks = await farm.range('checks', { index: 'byBuyer', key: [buyerId] });
    return checks.find((check) => check.status === 'recorded' && !claimed.has(check.id) && isIt(check));
  }

  return async (row, rowId) => {
    const { reference, date, method, status } = row.values;
    const rows = rowsOf.get(keyOf(row)) ?? [row];
    if (rows[0]?.number !== row.number) return { outcome: 'joined' };
    const problems = rows.flatMap((each) => each.problems);
    if (problems.length > 0) return skipped(...problems);
    if (meaningOf(status) === 'void') return skipped(row.about('status', 'A void check is not brought in'));
    if (!date || rows.some(({ values }) => values.amount === null))
      return skipped({ message: 'Enter the date and the amount' });
    if (rows.length > 1 && rows.every(({ values }) => values.amount === row.values.amount))
      return skipped(
        row.about(
          'amount',
          `${rows.length} rows of this check have this amount, which may be the whole check’s. Give each row its own part`,
        ),
      );
    const buyer = await lists.buyer(row.values.buyer, false);
    if (!buyer.id) return skipped(unfound(row, { buyer })[0] ?? { message: 'Choose a buyer' });
    const buyerId = buyer.like?.id ?? buyer.id;

    const amount = exact.sumOf(rows, ({ values }) => values.amount);
    const id = await liveId(dryRun.farm, 'checks', rowId);
    const known = (await dryRun.farm.get('checks', id)) ?? (await knownCheck(buyerId, row.values, amount));
    claimed.add(known?.id ?? id);
    if (known && (known.status === 'void' || (known.amount === amount && known.date === date)))
      return { outcome: 'there' };
    if (known) {
      const held = `${checkName(known)} of ${formatDay(known.date)} for ${formatDollars(known.amount)}`;
      return skipped({
        message: `The farm has ${held}. Correct it there, or undo its import and import again`,
      });
    }

    const [lines, taken] = [[] as Line[], new Map<string, number>()];
    for (const each of rows) {
      const found = await linesOf(work, each, buyerId, taken);
      if (!Array.isArray(found)) return skipped(found);
      for (const { saleId, dollars } of found)
        taken.set(String(saleId), exact.add(taken.get(String(saleId)) ?? 0, Number(dollars)));
      lines.push(...found);
    }
    const deducted = exact.sumOf(rows, deductedIn);
    const input = {
      ...{ id, buyerId, date, reference, amount, lines },
      method: PAYMENT_METHODS.find((name) => nameKeyOf(name) === nameKeyOf(method ?? '')) ?? 'Check',
      deductionLines: deducted === 0 ? [] : [{ kind: 'other', amount: deducted }],
    };
    const attempt = await dryRun.add({ name: 'check.record', input }, { uses: [buyerId] });
    if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
    if (rows.length > 1) work.notes.add('Rows with the same check number and date are one check.');
    const unmatched = exact.sumOf(lines, ({ saleId, dollars }) => (saleId ? 0 : Number(dollars)));
    const remarks = unmatched
      ? [`${formatDollars(unmatched)} is more than this buyer owed that day, and matches no load`]
      : [];
    const added = {
      id,
      name: reference,
      date,
      buyer: row.values.buyer,
      crop: null,
      bushels: null,
      dollars: amount,
      status: 'recorded',
    };
    return { outcome: 'saved', problems: remarksOf([...attempt.remarks, ...remarks]), added };
  };
}

export const checkImport: ImportKind<typeof CHECK_FIELDS> = {
  table: 'checks',
  permission: 'finance',
  fields: CHECK_FIELDS,
  needs: [['date'], ['amount']],
  facts: ({ buyer, reference, date, amount }) => [
    nameKeyOf(buyer ?? ''),
    plainNumber(reference ?? ''),
    date,
    amount,
  ],
  begin,
};
