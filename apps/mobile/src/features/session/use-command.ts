import {
  COMMANDS,
  type Command,
  type Outcome,
  type Refusal,
  type Warning,
  type WarningCode,
} from '@grain/ledger';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { ask, NOTICE_MS, setFormStatus, type StatusTarget, toast } from '@/ui';

import { useFarm } from './use-farm';

const WARNING_TITLES: Partial<Record<WarningCode, string>> = {
  duplicate: 'Duplicate ticket',
  over_delivery: 'More than the contract',
  other_buyer: 'Another buyer’s contract',
  outside_window: 'Outside the delivery window',
  contract_closed: 'That contract is closed',
  same_name: 'That name is taken',
  below_contents: 'Check the capacity',
  closed_books: 'Change closed books?',
  future_day: 'Check the date',
  unlikely_figure: 'Check the figures',
  unusual_price: 'Check the price',
  unusual_basis: 'Check the basis',
  moves_money: 'This moves money',
  changes_price: 'This changes the price',
  duplicate_check: 'Duplicate check',
  duplicate_sale: 'Entered twice?',
  early_check: 'Check the date',
  over_balance: 'More than the balance',
  advance_on_unpriced: 'Record as an advance?',
  settlement_difference: 'The check does not add up',
};

const TWINS_AT: Partial<Record<WarningCode, string>> = {
  duplicate: '/tickets',
  duplicate_check: '/payments',
};

const STORAGE_FAILED: Refusal = {
  kind: 'rule',
  code: 'storage_failed',
  message: 'This device could not store it. Free some space and save again.',
};

async function isConfirmed({ code, message, recordId }: Warning): Promise<boolean> {
  const canOpen = code in TWINS_AT && recordId !== undefined;
  const answer = await ask({
    title: WARNING_TITLES[code] ?? 'Check this first',
    message,
    choices: canOpen
      ? [
          { label: 'Open existing', value: 'open', kind: 'primary' },
          { label: 'Save anyway', value: 'yes' },
        ]
      : [
          { label: 'Save anyway', value: 'yes', kind: 'primary' },
          { label: 'Go back', value: 'no' },
        ],
  });
  if (answer === 'open') router.push(`${TWINS_AT[code]}/${recordId}`);
  return answer === 'yes';
}

function showRefusal({ name }: Command, { message, problems }: Refusal, form?: StatusTarget): void {
  const title = COMMANDS[name].kind === 'delete' ? 'Not deleted' : 'Not saved';
  if (!form) void ask({ title, message, choices: [{ label: 'OK', value: true }] });
  else if (!problems?.length) setFormStatus(form, { problem: message });
  else
    setFormStatus(form, {
      fields: Object.fromEntries([...problems].reverse().map((p) => [p.field, p.message])),
    });
}

/** Sends a command by `submit`, puts each of the ledger's warnings to the person, and shows how it ended. */
export async function runCommand(
  submit: (command: Command) => Promise<Outcome>,
  command: Command,
  form?: StatusTarget,
): Promise<Outcome> {
  if (form) setFormStatus(form, {});
  const outcome = await submit(command).catch((): Outcome => ({ ok: false, refusal: STORAGE_FAILED }));
  if (outcome.ok) {
    if (form) setFormStatus(form, { saved: true });
    for (const { message } of outcome.notices) toast.warning(message, { duration: NOTICE_MS });
    return outcome;
  }

  const warning = outcome.refusal.warnings?.[0];
  if (!warning) showRefusal(command, outcome.refusal, form);
  if (!warning || !(await isConfirmed(warning))) return outcome;
  return runCommand(submit, { ...command, confirm: [...(command.confirm ?? []), warning.code] }, form);
}

/**
 * The way that screens write. Given Formik's helpers, a refusal goes beside its fields and success lifts the leave guard;
 * without them it goes in a dialog. Notices, such as a held bin movement, are toasted. It never rejects.
 */
export function useCommand(): (command: Command, form?: StatusTarget) => Promise<Outcome> {
  const { records } = useFarm();
  return useCallback((command, form) => runCommand((next) => records.submit(next), command, form), [records]);
}
