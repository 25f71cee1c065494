/** A picker may hold a buyer or field that the farm lacks. It joins the list only when the form is saved. */
import { type Command, itemByName, type Problem } from '@grain/ledger';

import { newId, useCommand, useFarm } from '@/features/session';
import { setFormStatus, type StatusTarget } from '@/ui';

// No id can begin with this.
const NEW = '+';

const LISTS = [
  { key: 'buyerId', list: 'buyers', command: 'buyer.save' },
  { key: 'fieldId', list: 'fields', command: 'field.save' },
] as const;

// The form has no `name` field, and is not saved yet, so how the adding went must not become its status.
const UNSHOWN: StatusTarget = { setStatus: () => undefined };

/** The picker's value for a name that is not yet on its list. */
export function newName(name: string): string {
  return NEW + name;
}

/** The name that such a value holds. Undefined for an id. */
export function newNameIn(value: unknown): string | undefined {
  return typeof value === 'string' && value.startsWith(NEW) ? value.slice(NEW.length) : undefined;
}

type AddNewNames = <Values extends object>(
  values: Values,
  form: StatusTarget,
  /** What the form will submit. Given this, no name is added while another field has a mistake. */
  commandFor?: (values: Values) => Command,
) => Promise<Values | undefined>;

/** Adds the new names in `buyerId` and `fieldId` and answers the values with ids, or shows why not at the field. */
export function useAddNewNames(): AddNewNames {
  const { records } = useFarm();
  const run = useCommand();
  return async (values, form, commandFor) => {
    const unlisted = LISTS.flatMap((list) => {
      const name = newNameIn(Reflect.get(values, list.key));
      return name === undefined ? [] : [{ ...list, name }];
    });
    const ids = Object.fromEntries(unlisted.map(({ key }) => [key, '']));
    const refuse = (problems: Problem[]): undefined => {
      setFormStatus(form, {
        fields: Object.fromEntries(problems.map(({ field, message }) => [field, message])),
      });
    };

    const trial =
      commandFor && unlisted.length > 0
        ? await records.preview(commandFor({ ...values, ...ids }))
        : undefined;
    const mistakes =
      trial?.ok === false ? trial.refusal.problems?.filter(({ field }) => !(field in ids)) : undefined;
    if (mistakes?.length) return refuse(mistakes);

    for (const { key, list, command, name } of unlisted) {
      const listed = await itemByName(records.farm, list, name);
      const outcome =
        listed && !listed.archived
          ? { ok: true as const, id: listed.id }
          : await run({ name: command, input: { id: newId(), isNew: true, changes: { name } } }, UNSHOWN);
      if (!outcome.ok) return refuse([{ field: key, message: outcome.refusal.message }]);
      ids[key] = outcome.id;
    }
    return { ...values, ...ids };
  };
}
