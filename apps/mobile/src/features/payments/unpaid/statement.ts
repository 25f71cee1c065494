import {
  type FarmReader,
  owedLines,
  type OwedLine,
  type SaleFilter,
  type UnmatchedMoney,
  unmatchedMoney,
} from '@grain/ledger';

import { saleTitle, type Titled } from '../sale-names';

/** What "Delivered, not paid" and the page for the buyer both show. */
export interface Statement {
  /** They sum to Outstanding. Oldest first. */
  owed: Titled<OwedLine>[];
  overpaid: Titled<OwedLine>[];
  unmatched: UnmatchedMoney[];
}

export async function statementOf(farm: FarmReader, filter: SaleFilter): Promise<Statement> {
  const dayOf = ({ ticket }: OwedLine): string => ticket?.sortDate ?? '9999';
  const linesThatAre = async (status: 'owed' | 'overpaid'): Promise<Titled<OwedLine>[]> => {
    const lines = (await owedLines(farm, filter, status)).sort((a, b) => dayOf(a).localeCompare(dayOf(b)));
    return Promise.all(lines.map(async (line) => ({ ...line, title: await saleTitle(farm, line.sale.id) })));
  };
  return {
    owed: await linesThatAre('owed'),
    overpaid: await linesThatAre('overpaid'),
    unmatched: await unmatchedMoney(farm, filter),
  };
}
