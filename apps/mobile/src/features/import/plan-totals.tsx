import { formatBushels, formatDollars } from '@grain/ledger';
import type { ImportPlan, Total } from '@grain/sheets';
import type { ReactElement } from 'react';

import { Panel, Row, Stack, Text, usePaged } from '@/ui';

export function showTotal({ unit }: Total, figure: number): string {
  return unit === 'dollars' ? formatDollars(figure) : `${formatBushels(figure)} bu`;
}

export function PlanTotals({ totals }: { totals: Total[] }): ReactElement | null {
  if (totals.length === 0) return null;
  return (
    <Panel rows title="What the farm’s totals become" testID="import-totals">
      {totals.map((total) => (
        <Row
          key={total.label}
          title={total.label}
          detail={`Now ${showTotal(total, total.before)}`}
          value={showTotal(total, total.after)}
        />
      ))}
    </Panel>
  );
}

export function PlanUpdates({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { shown, more } = usePaged(plan.updates);
  if (plan.updated === 0) return null;
  const title =
    plan.updated > plan.updates.length ? `The first ${plan.updates.length} updates` : 'What will be updated';
  return (
    <>
      <Panel rows title={title} testID="import-updates">
        {shown.map(({ row, name, lines }) => (
          <Row key={row} title={name ?? 'No number'} value={`Row ${row}`}>
            <Stack gap="xs">
              {lines.map(({ label, from, to }, at) => (
                <Text key={at} variant="secondary">
                  {label}: {from ? `from ${from} to ${to || 'blank'}` : to}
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
