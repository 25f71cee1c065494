import type { Bin } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Guarded } from '@/features/frame/guarded';
import { CropField, typed, useSaveForm, WithRecord } from '@/features/lists';
import { Form, NumberField, Panel, Screen, SubmitButton, TextField } from '@/ui';

function BinForm({ bin }: { bin?: Bin }): ReactElement {
  const form = useSaveForm({
    command: 'bin.save',
    id: bin?.id,
    initialValues: { name: typed(bin?.name), capacityBu: typed(bin?.capacityBu), crop: typed(bin?.crop) },
    onSaved: () => router.dismissTo(bin ? `/bins/${bin.id}` : '/bins'),
  });
  const holdsGrain = Boolean(bin?.currentBu);
  return (
    <Form form={form}>
      <Screen
        title={bin ? `Edit ${bin.name}` : 'Add bin'}
        width="form"
        footer={<SubmitButton label="Save" size="main" />}
      >
        <Panel>
          <TextField
            name="name"
            label="Name"
            placeholder="Bin 1"
            autoFocus={!bin}
            input={{ autoCapitalize: 'words' }}
          />
          <NumberField name="capacityBu" label="Capacity" unit="bu" />
          <CropField
            none="No crop yet"
            disabled={holdsGrain}
            hint={
              holdsGrain
                ? 'It can change once the bin is empty.'
                : 'An empty bin takes the crop of the first grain in.'
            }
          />
        </Panel>
      </Screen>
    </Form>
  );
}

export function NewBinScreen(): ReactElement {
  return (
    <Guarded needs="owner">
      <BinForm />
    </Guarded>
  );
}

export function EditBinScreen(): ReactElement {
  return (
    <Guarded needs="owner">
      <WithRecord table="bins">{(bin) => <BinForm bin={bin} />}</WithRecord>
    </Guarded>
  );
}
