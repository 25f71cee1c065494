import {
  countOf,
  formatBushels,
  formatDay,
  formatDollars,
  formatNumber,
  formatTwoDecimals,
} from '@grain/ledger';
import type { ImportPlan } from '@grain/sheets';
import type { ReactElement } from 'react';

import { Chip, Figure, Inline, Panel, Row, Seam, Stack, Text } from '@/ui';

export function PlanSummary({ plan, noun }: { plan: ImportPlan; noun: string }): ReactElement {
  const { rows, added, drafts, updated, alreadyThere, skipped, bushels, notes } = plan;
  return (
    <Panel testID="import-summary">
      <Inline gap="xl" align="flex-start">
        <Figure
          label={`To add, of ${countOf(rows, 'row')}`}
          value={formatNumber(added)}
          unit={added === 1 ? noun : `${noun}s`}
          size="hero"
        />
        {bushels > 0 && (
          <Figure
            label={drafts > 0 ? 'Without the Drafts' : 'They come to'}
            value={formatBushels(bushels)}
            unit="bu"
            size="hero"
          />
        )}
      </Inline>
      <Inline>
        {added > drafts && <Chip tone="good" label={`${formatNumber(added - drafts)} complete`} />}
        {drafts > 0 && <Chip tone="warning" label={`${countOf(drafts, 'Draft')} to finish`} />}
        {updated > 0 && <Chip tone="good" label={`${formatNumber(updated)} to update`} />}
        {alreadyThere > 0 && <Chip label={`${formatNumber(alreadyThere)} already in the farm`} />}
        {skipped > 0 && <Chip tone="danger" label={`${formatNumber(skipped)} left out`} />}
      </Inline>
      {notes.length > 0 && (
        <>
          <Seam />
          <Stack gap="sm">
            {notes.map((note) => (
              <Text key={note} variant="secondary">
                {note}
              </Text>
            ))}
          </Stack>
        </>
      )}
    </Panel>
  );
}

/** The first rows as they will be saved, where a wrong column is easy to spot. */
export function PlanSample({ plan, noun }: { plan: ImportPlan; noun: string }): ReactElement | null {
  if (plan.sample.length === 0) return null;
  return (
    <Panel
      rows
      title={plan.added > plan.sample.length ? `The first ${plan.sample.length}` : 'What will be added'}
    >
      {plan.sample.map(({ id, name, date, buyer, crop, bushels, dollars }) => (
        <Row
          key={id}
          title={[name ?? 'No number', crop].filter(Boolean).join(' · ')}
          detail={[date && `${noun === 'contract' ? 'By ' : ''}${formatDay(date)}`, buyer]
            .filter(Boolean)
            .join(' · ')}
          value={
            dollars === undefined ? (
              bushels !== null && <Figure value={formatTwoDecimals(bushels)} unit="bu" size="row" />
            ) : (
              <Figure value={formatDollars(dollars)} size="row" />
            )
          }
        />
      ))}
    </Panel>
  );
}
