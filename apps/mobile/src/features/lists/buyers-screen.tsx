import { type Buyer, itemsOf } from '@grain/ledger';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { useFarmQuery, useMay } from '@/features/session';
import { ButtonRow, Form, FormSheet, SubmitButton, TextField } from '@/ui';

import { EntriesScreen, type EntrySheetProps } from './entries-screen';
import { MergeButton } from './merge-button';
import { ArchiveButton, DeleteButton } from './record-actions';
import { typed, useSaveForm } from './use-save-form';

function BuyerSheet({ entry: buyer, onClose }: EntrySheetProps<Buyer>): ReactElement {
  const isOwner = useMay('owner');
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
            {isOwner && <MergeButton kind="buyer" record={buyer} onDone={onClose} />}
            <ArchiveButton kind="buyer" record={buyer} onDone={onClose} />
            {isOwner && <DeleteButton kind="buyer" record={buyer} onDone={onClose} />}
          </ButtonRow>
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
