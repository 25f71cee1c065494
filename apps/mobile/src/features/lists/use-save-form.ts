import { type Command, COMMANDS, formatNumber } from '@grain/ledger';
import { type FormikContextType, useFormik } from 'formik';
import { useState } from 'react';
import isEqual from 'react-fast-compare';

import { newId, useCommand, useFarm } from '@/features/session';

import { useAddNewNames } from './new-names';

export type SavedKind = 'bin' | 'buyer' | 'contract' | 'crop' | 'field' | 'owner';

interface SaveForm<Values> {
  command: `${SavedKind | 'planting' | 'terms'}.save`;
  /** The record being edited. Without it a new one is made. */
  id: string | undefined;
  initialValues: Values;
  /** What to save, where that is not simply what was typed. */
  toSave?: (values: Values) => Values;
  onSaved: (id: string) => void;
}

/** A record's figure or text as a form holds it. */
export function typed(value: string | number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value) : (value ?? '');
}

/** The form of a bin, a contract or a list's entry. An edit sends only what changed, so it undoes nobody else's. */
export function useSaveForm<Values extends object>(options: SaveForm<Values>): FormikContextType<Values> {
  const { command, toSave = (values: Values): Values => values, onSaved } = options;
  const run = useCommand();
  const addNewNames = useAddNewNames();
  const { farm } = useFarm().records;
  const [{ id, isNew, initialValues, opened }] = useState(() => ({
    id: options.id ?? newId(),
    isNew: options.id === undefined,
    initialValues: options.initialValues,
    // The form does not follow other people's edits, so this is the record that its person has seen.
    opened: options.id === undefined ? undefined : farm.get(COMMANDS[command].table, options.id),
  }));

  function commandFor(values: Values): Command {
    const changed = Object.entries(values).filter(
      ([name, value]) => !isEqual(value, isNew ? '' : initialValues[name as keyof Values]),
    );
    return { name: command, input: { id, isNew, changes: Object.fromEntries(changed) } } as Command;
  }

  return useFormik({
    initialValues,
    async onSubmit(given, helpers) {
      const values = await addNewNames(toSave(given), helpers, commandFor);
      const outcome = values && (await run({ ...commandFor(values), seen: await opened }, helpers));
      if (outcome?.ok) onSaved(outcome.id);
    },
  });
}
