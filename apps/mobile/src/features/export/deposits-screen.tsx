import { countOf, exact, formatDollars, input } from '@grain/ledger';
import type { Accounts, JournalLine } from '@grain/sheets';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { useDay } from '@/features/report-page';
import { useOwnerChoice, yearOf } from '@/features/reports/choices';
import { request, useFarm, useFarmQuery, useFetched, useKept, useToday } from '@/features/session';
import { saveFile } from '@/platform/save-file';
import { Columns, DateInput, factRows, Input, Notice, Panel, Screen, Text } from '@/ui';

import { fileName } from './file-name';
import { loadSheets } from './load-sheets';

const LABELS: Record<keyof Accounts, string> = {
  bank: 'Bank account',
  income: 'Income account',
  expense: 'Expense account',
};
const ROLES = Object.keys(LABELS) as (keyof Accounts)[];

function AccountTotals({ lines }: { lines: JournalLine[] }): ReactElement {
  const accounts = [...new Set(lines.map(({ account }) => account))].sort();
  const totalOf = (account: string): string => {
    const debit = exact.sumOf(lines, (line) => (line.account === account ? line.debit : 0));
    return `${formatDollars(Math.abs(debit))} ${debit < 0 ? 'credit' : 'debit'}`;
  };
  return (
    <Panel title={countOf(new Set(lines.map(({ number }) => number)).size, 'deposit')} rows testID="accounts">
      {factRows(accounts.map((account) => [account, totalOf(account)]))}
    </Panel>
  );
}

/** Each check as one journal entry, split by crop and deduction. */
export function DepositsScreen(): ReactElement {
  const { farm } = useFarm();
  const today = useToday();
  const asked = input.cropYear.safeParse(useLocalSearchParams().year).data;
  const year = asked ?? yearOf(today);
  const [from, to] = [useDay(`${year}-01-01`), useDay(`${year}-12-31`)];
  const { ownerId, select } = useOwnerChoice();
  const [typed, setTyped] = useKept('accounts');
  const { value: sheets, error } = useFetched(loadSheets, []);
  const journal = useFarmQuery(
    async (reader) => sheets?.depositJournal(reader, { from: from.day, to: to.day, ownerId }, typed),
    [Boolean(sheets), from.day, to.day, ownerId, JSON.stringify(typed)],
  );

  async function save(): Promise<void> {
    if (!sheets || !journal) return;
    const name = fileName([farm.name, 'deposits', from.day, to.day], 'csv');
    await saveFile(name, sheets.FILE_TYPES.csv, sheets.writeFile(journal, 'csv'));
  }

  return (
    <Screen
      title="Deposits for QuickBooks"
      width="form"
      mainAction={{
        label: 'Export',
        icon: Download,
        disabled: !journal?.items.length,
        onPress: () => request(save),
      }}
    >
      {error && <Notice tone="danger" message={error.message} />}
      <Panel>
        <Columns min={170} gap="sm">
          <DateInput label="From" {...from.field} />
          <DateInput label="To" looks="around" {...to.field} />
        </Columns>
        {select}
        {ROLES.map((role) => (
          <Input
            key={role}
            label={LABELS[role]}
            placeholder={sheets?.USUAL_ACCOUNTS[role]}
            value={typed[role] ?? ''}
            onChange={(name) => setTyped({ ...typed, [role]: name })}
          />
        ))}
      </Panel>
      {journal?.items.length === 0 && (
        <Notice message="No check came in on these days. Try an earlier From day." />
      )}
      {journal && journal.items.length > 0 && <AccountTotals lines={journal.items} />}
      <Text variant="secondary">
        In QuickBooks Online, add any of these accounts that you lack, and turn account numbers off. Then
        choose Settings, Import data and Journal Entries, with dates as MM/DD/YYYY. Each entry is one line at
        the bank.
      </Text>
    </Screen>
  );
}
