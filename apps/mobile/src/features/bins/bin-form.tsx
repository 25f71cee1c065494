import type { Bin } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Guarded } from '@/features/frame/guarded';
import { BinField, CropField, typed, useSaveForm, WithRecord } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import { Form, NumberField, Panel, Screen, SubmitButton, TextField } from '@/ui';

function BinForm({ bin }: { bin?: Bin }): ReactElement {
  const form = useSaveForm({
    command: 'bin.save',
    id: bin?.id,
    initialValues: {
      name: typed(bin?.name),
      capacityBu: typed(bin?.capacityBu),
      crop: typed(bin?.crop),
      driesIntoId: typed(bin?.driesIntoId),
    },
    onSaved: () => router.dismissTo(bin ? `/bins/${bin.id}` : '/bins'),
  });
  const bins = useFarmQuery((farm) => farm.range('bins', { index: 'all' }), []);
  const hasOthers = bins?.some(({ id }) => id !== bin?.id);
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
          {hasOthers && (
            <BinField
              name="driesIntoId"
              label="Dries into"
              none="It is not a wet bin"
              except={bin?.id}
              canAdd={false}
              hint="Loads put in a wet bin are booked to the bin that it dries into."
            />
          )}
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
