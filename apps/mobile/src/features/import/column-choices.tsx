import type { ReactElement } from 'react';

import { Columns, type Option, Segmented, Select } from '@/ui';

import type { OpenSheet } from './use-sheet';

export interface SheetProps {
  sheet: OpenSheet;
  onChange: (changes: Partial<OpenSheet>) => void;
}

/** The first thing written in a column, to know it by. */
function exampleIn({ table }: OpenSheet, column: number): string | undefined {
  const cell = table.rows.slice(0, 50).find(({ cells }) => (cells[column] ?? '') !== '')?.cells[column];
  return cell === undefined ? undefined : String(cell).slice(0, 40);
}

export function ColumnChoices({ sheet, onChange }: SheetProps): ReactElement {
  const { table, library } = sheet;
  const options: Option[] = table.headings.map((heading, column) => ({
    value: String(column),
    label: heading || `Column ${column + 1}`,
    detail: exampleIn(sheet, column),
  }));
  const fields = Object.entries(table.fields).filter(([, { isOurs }]) => !isOurs);
  return (
    <Columns min={240}>
      {fields.map(([name, { label }]) => {
        const column = table.matches[name];
        const example = column === undefined ? undefined : exampleIn(sheet, column);
        return (
          <Select
            key={name}
            label={label}
            none="Not in this file"
            hint={example && `For example: ${example}`}
            options={options}
            value={String(column ?? '')}
            onChange={(chosen) =>
              onChange({ table: library.withColumn(table, name, chosen ? Number(chosen) : undefined) })
            }
          />
        );
      })}
    </Columns>
  );
}

const SPELLINGS = {
  dates: {
    label: 'In this file, 5/8/26 means',
    options: [
      { value: 'month-first', label: 'May 8' },
      { value: 'day-first', label: '5 August' },
    ],
  },
  decimals: {
    label: 'In this file, 1.250 means',
    options: [
      { value: 'point', label: 'One and a quarter' },
      { value: 'comma', label: '1,250' },
    ],
  },
  weights: {
    label: 'The weights are in',
    options: [
      { value: 'lb', label: 'Pounds' },
      { value: 'kg', label: 'Kilograms' },
      { value: 'tonnes', label: 'Tonnes' },
      { value: 'tons', label: 'US tons' },
    ],
  },
};

/** Asked only once a file has proved readable in two ways. */
export function SpellingChoices({
  sheet,
  onChange,
  doubts,
}: SheetProps & { doubts: { settledBy?: string }[] }): ReactElement {
  const { spelling } = sheet;
  const asked = sheet.library.DOUBTS.filter(
    (what) => spelling[what] || doubts.some(({ settledBy }) => settledBy === what),
  );
  return (
    <>
      {asked.map((what) => (
        <Segmented
          key={what}
          {...SPELLINGS[what]}
          highlighted={!spelling[what]}
          value={spelling[what] ?? ''}
          onChange={(chosen) => onChange({ spelling: { ...spelling, [what]: chosen } })}
        />
      ))}
    </>
  );
}
