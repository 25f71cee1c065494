import { countOf } from '@grain/ledger';
import type { RowProblem } from '@grain/sheets';
import { type ReactElement, useMemo } from 'react';

import { ExportButton, type ExportColumn } from '@/features/export';
import { Chip, Panel, Row, Stack, Text, usePaged } from '@/ui';

const OUTCOMES = {
  skipped: { label: 'Left out', tone: 'danger' },
  draft: { label: 'Draft', tone: 'warning' },
  kept: { label: 'Differs', tone: 'warning' },
  saved: { label: 'Check it', tone: 'neutral' },
} as const;

const WORST_FIRST = Object.keys(OUTCOMES);

const COLUMNS: ExportColumn<RowProblem>[] = [
  { title: 'Row', kind: 'number', value: ({ row }) => row },
  { title: 'Outcome', value: ({ outcome }) => OUTCOMES[outcome].label },
  { title: 'Problem', value: ({ message }) => message },
];

function byRow(problems: RowProblem[]): [RowProblem, ...RowProblem[]][] {
  const rows = new Map<number, [RowProblem, ...RowProblem[]]>();
  for (const problem of problems) {
    if (!rows.get(problem.row)?.push(problem)) rows.set(problem.row, [problem]);
  }
  return [...rows.values()].sort(
    ([a], [b]) => WORST_FIRST.indexOf(a.outcome) - WORST_FIRST.indexOf(b.outcome),
  );
}

/** Each problem under its row's number in the spreadsheet, the rows that are left out first. */
export function ProblemList({ problems }: { problems: RowProblem[] }): ReactElement | null {
  const rows = useMemo(() => byRow(problems), [problems]);
  const { shown, more } = usePaged(rows);
  if (rows.length === 0) return null;
  const exportAll = more && (
    <ExportButton name="Import problems" kind="secondary" columns={COLUMNS} rows={() => problems} />
  );
  return (
    <>
      <Panel rows title={`${countOf(rows.length, 'row')} to look at`} aside={exportAll} testID="problems">
        {shown.map((found) => (
          <Row
            key={found[0].row}
            title={`Row ${found[0].row}`}
            value={<Chip {...OUTCOMES[found[0].outcome]} />}
          >
            <Stack gap="xs">
              {found.map(({ message }, at) => (
                <Text key={at} variant="secondary">
                  {message}
                </Text>
              ))}
            </Stack>
          </Row>
        ))}
      </Panel>
      {more}
    </>
  );
}
