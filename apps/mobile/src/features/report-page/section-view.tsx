import { Fragment, type ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { Panel, useHasTables, useIsLater, usePaged } from '@/ui';

import { NarrowHead, NarrowLine, WideHead, WideLine } from './line-views';
import { type Line, type Section, showLine } from './report';
import type { Behind } from './tickets-sheet';

/** Under a report's choices and key figures, a phone has room for no more. */
const CARDS_IN_SIGHT = 2;

/** One table of a report: columns on a wide screen, and a short card for each line on a phone. */
export function SectionView({
  section,
  onOpen,
}: {
  section: Section;
  onOpen: (behind: Behind) => void;
}): ReactElement {
  const { title, columns, lines, total } = section;
  const isTable = useHasTables();
  const { shown, more } = usePaged(lines);
  const isWhole = useIsLater() || isTable;
  const LineView = isTable ? WideLine : NarrowLine;
  const lead = columns.find((column) => column.lead);

  function show(line: Line, key: number | 'total'): ReactElement {
    const words = showLine(columns, line);
    const open = (): void =>
      onOpen({ title: line === total ? title : words.name, ticketIds: line.ticketIds });
    return (
      <LineView
        key={key}
        {...words}
        isTotal={line === total}
        onPress={line.ticketIds.length > 0 ? open : undefined}
      />
    );
  }

  const rows = [
    ...shown.map(show),
    more && <Fragment key="more">{more}</Fragment>,
    total && show(total, 'total'),
  ].filter(Boolean);
  const exported = columns.map(({ title, kind }, at) => ({
    title,
    kind,
    value: (line: Line) => line.cells[at],
  }));
  return (
    <Panel
      title={title}
      aside={<ExportButton kind="secondary" name={title} columns={exported} rows={() => lines} />}
      rows
      testID="report-section"
    >
      {isTable ? (
        <WideHead columns={columns} />
      ) : (
        lead && <NarrowHead first={columns[0]?.title} lead={lead.title} />
      )}
      {rows.slice(0, isWhole ? undefined : CARDS_IN_SIGHT)}
    </Panel>
  );
}
