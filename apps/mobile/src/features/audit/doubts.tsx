import { isMoneyDoubt } from '@grain/ledger';
import type { SettlementPaper } from '@grain/reader';
import type { ReactElement } from 'react';

import { Button, ButtonRow, Notice, usePaged } from '@/ui';

import { rowOf, withoutDoubts } from './corrections';
import { PageStrip } from './page-strip';
import type { PagePicture } from './use-statement';

const WORDS: Record<string, string> = {
  quantity: 'quantity',
  price: 'price',
  value: 'amount',
  net: 'net amount',
};

function titleOf({ rows, amount }: SettlementPaper, path: string): string {
  const row = rows[rowOf(path) ?? -1];
  if (!row) return path === 'rows' ? 'Is every load here?' : `Check total read as ${amount ?? 'nothing'}`;
  const name = path.split('.')[2] as 'quantity' | 'price' | 'value' | 'net';
  return `Ticket ${row.ticketNo ?? 'with no number'}: ${WORDS[name]} read as ${row[name] ?? 'nothing'}`;
}

interface DoubtsProps {
  statement: SettlementPaper;
  pictures: PagePicture[];
  onChange: (statement: SettlementPaper) => void;
  onOpenRow: (at: number) => void;
}

/** Figures that may be misread, each beside its strip of the page. The check cannot agree until they are settled. */
export function Doubts({ statement, pictures, onChange, onOpenRow }: DoubtsProps): ReactElement {
  const { shown, more } = usePaged(statement.doubts.filter(isMoneyDoubt));
  return (
    <>
      {shown.map(({ path, reason, place }) => {
        const row = rowOf(path);
        const title = titleOf(statement, path);
        return (
          <Notice key={path} tone="warning" title={title} message={`${reason}.`}>
            <PageStrip place={place} pictures={pictures} label={title} />
            <ButtonRow>
              <Button
                label="It’s right"
                size="small"
                onPress={() => onChange(withoutDoubts(statement, path))}
              />
              {row !== undefined && <Button label="Correct it" size="small" onPress={() => onOpenRow(row)} />}
            </ButtonRow>
          </Notice>
        );
      })}
      {more}
    </>
  );
}
