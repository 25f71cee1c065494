import { type Terms, termsToStartFrom } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Guarded } from '@/features/frame/guarded';
import { History } from '@/features/history';
import { BuyerField, CropField, useSaveForm, WithRecord } from '@/features/lists';
import { useCommand, useFarmQuery, useToday } from '@/features/session';
import {
  Button,
  ButtonRow,
  Columns,
  confirm,
  DateField,
  Form,
  LoadingScreen,
  Panel,
  Screen,
  SubmitButton,
  toast,
} from '@/ui';

import { MoreFields, UsualFields } from './terms-fields';
import { hasMoreThanUsual, valuesOf } from './terms-values';
import { TryALoad } from './try-a-load';

const backToList = (): void => router.dismissTo('/settings/terms');

function Upkeep({ terms: { id, buyerId, crop } }: { terms: Terms }): ReactElement {
  const run = useCommand();
  async function remove(): Promise<void> {
    const message = 'No ticket or check changes. Their loads go by the terms before these, if there are any.';
    if (!(await confirm({ title: 'Delete these terms?', message, yes: 'Delete terms', danger: true })))
      return;
    if ((await run({ name: 'terms.delete', input: { id } })).ok) backToList();
  }
  return (
    <ButtonRow>
      <Button
        label="New terms from a later day"
        icon={CalendarPlus}
        onPress={() => router.replace({ pathname: '/settings/terms/new', params: { buyerId, crop } })}
      />
      <Button label="Delete" kind="danger" icon={Trash} onPress={remove} />
    </ButtonRow>
  );
}

function TermsForm({ terms, start }: { terms?: Terms; start: Partial<Terms> }): ReactElement {
  const form = useSaveForm({
    command: 'terms.save',
    id: terms?.id,
    initialValues: valuesOf(start),
    onSaved() {
      toast.success('The terms are saved');
      backToList();
    },
  });
  const [showsMore, setShowsMore] = useState(() => hasMoreThanUsual(form.values));
  return (
    <Form form={form}>
      <Screen
        title={terms ? 'Edit terms' : 'Add terms'}
        width="form"
        footer={<SubmitButton label="Save" size="main" />}
      >
        <Panel>
          <Columns min={230} gap="sm">
            <BuyerField />
            <CropField />
          </Columns>
          <DateField name="from" label="From" hint="They hold for loads delivered from this day on." />
        </Panel>
        <UsualFields />
        {showsMore ? (
          <MoreFields />
        ) : (
          <Button
            label="Tiers, discounts and storage"
            icon={SlidersHorizontal}
            onPress={() => setShowsMore(true)}
          />
        )}
        <TryALoad values={form.values} />
        {terms && <Upkeep terms={terms} />}
        {terms && <History table="terms" id={terms.id} />}
      </Screen>
    </Form>
  );
}

export function NewTermsScreen(): ReactElement {
  const { buyerId, crop } = useLocalSearchParams<{ buyerId?: string; crop?: string }>();
  const today = useToday();
  const start = useFarmQuery((farm) => termsToStartFrom(farm, { buyerId, crop }, today), [buyerId, crop]);
  return (
    <Guarded needs="finance">
      {start ? <TermsForm start={start} /> : <LoadingScreen title="Add terms" />}
    </Guarded>
  );
}

export function EditTermsScreen(): ReactElement {
  return (
    <Guarded needs="finance">
      <WithRecord table="terms">{(terms) => <TermsForm terms={terms} start={terms} />}</WithRecord>
    </Guarded>
  );
}
