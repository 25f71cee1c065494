import { allCrops, type Bin, itemsOf, formatBushels, OWN } from '@grain/ledger';
import { useFormikContext } from 'formik';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { useFarmQuery, useMay } from '@/features/session';
import { type Option, SelectField } from '@/ui';

import { BinSheet } from './bin-sheet';
import { CropSheet } from './crop-sheet';
import { newName, newNameIn } from './new-names';
import { OwnerSheet } from './owner-sheet';
import { useNames } from './use-names';

/** Each picker has its usual `name` and `label`, and takes the rest of a SelectField's props. */
type PickerProps = Partial<Omit<ComponentProps<typeof SelectField>, 'options' | 'onAdd'>> & {
  /** False where adding makes no sense. */
  canAdd?: boolean;
  /** An id not to offer. */
  except?: string;
};

interface Entry {
  id: string;
  name: string;
  archived: boolean;
}

interface ListPickerProps<E> extends PickerProps {
  name: string;
  label: string;
  entries: E[] | undefined;
  detailOf?: (entry: E) => string | null;
  onAdd: ComponentProps<typeof SelectField>['onAdd'];
}

function ListPicker<E extends Entry>(props: ListPickerProps<E>): ReactElement {
  const { entries = [], detailOf, canAdd = true, except, onAdd, hint, ...select } = props;
  const { value } = useFormikContext().getFieldMeta<string>(select.name);
  const options: Option[] = entries
    .filter(({ id, archived }) => id !== except && (!archived || id === value))
    .map((entry) => ({ value: entry.id, label: entry.name, detail: detailOf?.(entry) ?? undefined }));
  const unlisted = newNameIn(value);
  if (unlisted) options.unshift({ value, label: unlisted, detail: 'New' });
  return (
    <SelectField
      {...select}
      options={options}
      hint={unlisted ? 'New to this farm. It is added when you save.' : hint}
      onAdd={canAdd ? onAdd : undefined}
    />
  );
}

interface Adding {
  name: string;
  onClose: (id?: string) => void;
}

/** For an entry that needs more than a name: `add` answers once the sheet for `adding` has closed. */
function useAdding(): [adding: Adding | undefined, add: (name: string) => Promise<string | undefined>] {
  const [adding, setAdding] = useState<Adding>();
  const add = (name: string): Promise<string | undefined> =>
    new Promise<string | undefined>((onClose) => setAdding({ name, onClose })).finally(() =>
      setAdding(undefined),
    );
  return [adding, add];
}

/** Its value may be a `newName`: pass the form's values through `useAddNewNames` when saving. */
export function BuyerField(props: PickerProps): ReactElement {
  const buyers = useFarmQuery((farm) => itemsOf(farm, 'buyers'), []);
  return (
    <ListPicker
      name="buyerId"
      label="Buyer"
      {...props}
      entries={buyers}
      detailOf={(buyer) => buyer.location}
      onAdd={newName}
    />
  );
}

/** Its value may be a `newName`, as a BuyerField's may. */
export function FieldField(props: PickerProps): ReactElement {
  const fields = useFarmQuery((farm) => itemsOf(farm, 'fields'), []);
  return (
    <ListPicker
      name="fieldId"
      label="Field"
      none="No field"
      {...props}
      entries={fields}
      detailOf={({ landlord, landlordSharePct }) =>
        landlord && landlordSharePct ? `Shared with ${landlord}` : null
      }
      onAdd={newName}
    />
  );
}

/** Blank is the farm's own. A farm with no other owner sees nothing here. */
export function OwnerField(props: PickerProps): ReactElement | null {
  const owners = useFarmQuery((farm) => itemsOf(farm, 'owners'), []);
  if (!owners?.length) return null;
  return (
    <ListPicker
      name="ownerId"
      label="Whose grain"
      none={OWN.name}
      {...props}
      entries={owners}
      detailOf={({ isOurs }) => (isOurs ? 'Ours' : null)}
      onAdd={undefined}
    />
  );
}

/** Any owner but the farm's own. A new one can be added. */
export function ShareholderField(props: PickerProps): ReactElement {
  const owners = useFarmQuery((farm) => itemsOf(farm, 'owners'), []);
  const [adding, add] = useAdding();
  return (
    <>
      <ListPicker name="ownerId" label="Owner" {...props} entries={owners} onAdd={add} />
      {adding && <OwnerSheet {...adding} />}
    </>
  );
}

export function CropField(props: PickerProps): ReactElement {
  const crops = useFarmQuery(allCrops, []);
  const [adding, add] = useAdding();
  return (
    <>
      <ListPicker name="crop" label="Crop" {...props} entries={crops} onAdd={add} />
      {adding && <CropSheet {...adding} />}
    </>
  );
}

export function BinField({ canAdd = true, ...props }: PickerProps): ReactElement {
  const bins = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []);
  const names = useNames();
  const isOwner = useMay('owner');
  const [adding, add] = useAdding();
  const contentsOf = ({ currentBu, crop }: Bin): string =>
    currentBu === 0 ? 'Empty' : `${formatBushels(currentBu)} bu of ${names.crop(crop).toLowerCase()}`;
  return (
    <>
      <ListPicker
        name="binId"
        label="Bin"
        {...props}
        entries={bins}
        detailOf={contentsOf}
        canAdd={canAdd && isOwner}
        onAdd={add}
      />
      {adding && <BinSheet {...adding} />}
    </>
  );
}
