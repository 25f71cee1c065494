import { type Buyer, itemsOf } from '@grain/ledger';
import { useFormik } from 'formik';
import Merge from 'lucide-react-native/icons/merge';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';

import { ExportButton } from '@/features/export';
import { useCommand, useFarmQuery, useMay } from '@/features/session';
import { Button, ButtonRow, Form, FormSheet, SubmitButton, Text, TextField, toast } from '@/ui';

import { EntriesScreen, type EntrySheetProps } from './entries-screen';
import { BuyerField } from './pickers';
import { ArchiveButton, DeleteButton } from './record-actions';
import { useNames } from './use-names';
import { typed, useSaveForm } from './use-save-form';

function MergeSheet({
  buyer,
  onClose,
  onMerged,
}: {
  buyer: Buyer;
  onClose: () => void;
  onMerged: () => void;
}): ReactElement {
  const run = useCommand();
  const names = useNames();
  const form = useFormik({
    initialValues: { intoId: '' },
    async onSubmit({ intoId }, helpers) {
      if (!(await run({ name: 'buyer.merge', input: { id: buyer.id, intoId } }, helpers)).ok) return;
      toast.success(`${buyer.name} is merged into ${names.buyer(intoId)}`);
      onMerged();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title={`Merge ${buyer.name}`}
        onClose={onClose}
        footer={<SubmitButton label="Merge buyers" />}
      >
        <BuyerField name="intoId" label="Buyer to keep" except={buyer.id} canAdd={false} />
        <Text color="muted">
          Its tickets, contracts and payments move to the buyer that you keep, and so will any new ticket
          printed “{buyer.name}”. This cannot be undone.
        </Text>
      </FormSheet>
    </Form>
  );
}

function BuyerSheet({ entry: buyer, onClose }: EntrySheetProps<Buyer>): ReactElement {
  const isOwner = useMay('owner');
  const [isMerging, setMerging] = useState(false);
  const form = useSaveForm({
    command: 'buyer.save',
    id: buyer?.id,
    initialValues: { name: typed(buyer?.name), location: typed(buyer?.location) },
    onSaved: onClose,
  });
  return (
    <Form form={form}>
      <FormSheet
        title={buyer ? `Edit ${buyer.name}` : 'Add a buyer'}
        onClose={onClose}
        footer={<SubmitButton label="Save buyer" />}
      >
        <TextField name="name" label="Name" autoFocus={!buyer} input={{ autoCapitalize: 'words' }} />
        <TextField
          name="location"
          label="Location"
          placeholder="Optional"
          input={{ autoCapitalize: 'words' }}
        />
        {buyer && (
          <ButtonRow>
            {isOwner && <Button label="Merge" icon={Merge} onPress={() => setMerging(true)} />}
            <ArchiveButton kind="buyer" record={buyer} onDone={onClose} />
            {isOwner && <DeleteButton kind="buyer" record={buyer} onDone={onClose} />}
          </ButtonRow>
        )}
        {buyer && isMerging && (
          <MergeSheet buyer={buyer} onClose={() => setMerging(false)} onMerged={onClose} />
        )}
      </FormSheet>
    </Form>
  );
}

export function BuyersScreen(): ReactElement {
  return (
    <EntriesScreen
      title="Buyers"
      table="buyers"
      actions={<ExportButton name="Buyers" table="buyers" rows={(farm) => itemsOf(farm, 'buyers')} />}
      addLabel="Add buyer"
      entries={useFarmQuery((farm) => itemsOf(farm, 'buyers'), [])}
      detailOf={(buyer) => buyer.location ?? ''}
      sheet={BuyerSheet}
      empty={{
        icon: Store,
        title: 'No buyers yet',
        message:
          'Add the elevators and plants that you haul to. Saving a ticket or a contract adds its buyer too.',
      }}
    />
  );
}
