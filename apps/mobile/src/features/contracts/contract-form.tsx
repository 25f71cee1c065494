import { type Contract, CONTRACT_TYPES } from '@grain/ledger';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Guarded } from '@/features/frame/guarded';
import {
  BuyerField,
  CropField,
  CropYearField,
  OwnerField,
  typed,
  useSaveForm,
  WithRecord,
} from '@/features/lists';
import {
  Columns,
  DateField,
  Form,
  NumberField,
  Panel,
  Screen,
  SegmentedField,
  SubmitButton,
  TextField,
} from '@/ui';

import { TYPE_NAMES } from './contract-words';
import { FIELDS_OF_TYPE, PRICE_FIELDS, PriceField, type PriceName, ResultingPrice } from './price-fields';

const TEXT_FIELDS = [
  ...([
    'buyerId',
    'contractNo',
    'crop',
    'bushels',
    'startDate',
    'endDate',
    'signedOn',
    'pricedOn',
    'priceBy',
    'payOn',
    'ownerId',
    'notes',
  ] as const),
  ...PRICE_FIELDS,
];
type Values = Record<(typeof TEXT_FIELDS)[number] | 'cropYear', string> & Pick<Contract, 'type'>;

const TYPES = CONTRACT_TYPES.map((value) => ({ value, label: TYPE_NAMES[value] }));
const TYPE_HINTS: Record<Contract['type'], string> = {
  cash: 'A set price, for delivery now.',
  forward: 'A set price, for delivery later.',
  basis: 'The basis is set now, and the futures price later.',
  hta: 'Hedge-to-arrive: futures are set now, and the basis later.',
};
const SET_LATER: Partial<Record<Contract['type'], PriceName>> = { basis: 'futuresPrice', hta: 'basis' };

function valuesOf(contract?: Contract): Values {
  const texts = Object.fromEntries(TEXT_FIELDS.map((name) => [name, typed(contract?.[name])]));
  return {
    ...texts,
    type: contract?.type ?? 'forward',
    cropYear: String(contract?.cropYear ?? ''),
  } as Values;
}

/** The type's own fields, and any other that the stored contract has a figure in: nothing counts unseen. */
function priceFieldsFor(type: Contract['type'], stored?: Contract): PriceName[] {
  const filled = stored?.type === type ? PRICE_FIELDS.filter((name) => stored[name] !== null) : [];
  return [...new Set([...FIELDS_OF_TYPE[type], ...filled])];
}

function withoutHiddenPrices(values: Values, stored?: Contract): Values {
  const hidden = PRICE_FIELDS.filter((name) => !priceFieldsFor(values.type, stored).includes(name));
  return { ...values, ...Object.fromEntries(hidden.map((name) => [name, ''])) };
}

function ContractForm({ contract }: { contract?: Contract }): ReactElement {
  const form = useSaveForm({
    command: 'contract.save',
    id: contract?.id,
    initialValues: valuesOf(contract),
    toSave: (values) => withoutHiddenPrices(values, contract),
    onSaved: (id) => router.dismissTo(contract ? `/contracts/${id}` : '/contracts'),
  });

  const { type, crop, startDate } = form.values;
  const shown = priceFieldsFor(type, contract);
  return (
    <Form form={form}>
      <Screen
        title={contract ? `Edit ${contract.contractNo}` : 'Add contract'}
        width="form"
        footer={<SubmitButton label="Save" size="main" />}
      >
        <Panel>
          <Columns min={240}>
            <BuyerField />
            <TextField name="contractNo" label="Contract number" input={{ autoCapitalize: 'characters' }} />
          </Columns>
          <Columns min={140}>
            <CropField />
            <NumberField name="bushels" label="Bushels" unit="bu" />
          </Columns>
          <OwnerField label="Seller" />
        </Panel>
        <Panel title="Price">
          <SegmentedField name="type" label="Type" options={TYPES} hint={TYPE_HINTS[type]} />
          <Columns min={240}>
            {shown.map((name) => (
              <PriceField
                key={name}
                name={name}
                placeholder={
                  name === SET_LATER[type] ? 'Not set yet' : name === 'feePerBu' ? 'None' : undefined
                }
              />
            ))}
          </Columns>
          {shown.length > 1 && <ResultingPrice values={withoutHiddenPrices(form.values, contract)} />}
          {shown.length > 1 && (
            <DateField
              name="priceBy"
              label="Price by"
              looks="ahead"
              hint="If blank, the last day before its futures month."
            />
          )}
          {contract?.pricedOn && <DateField name="pricedOn" label="Priced on" />}
        </Panel>
        <Panel title="Delivery">
          <Columns min={240}>
            <DateField name="startDate" label="Delivery starts" looks="ahead" />
            <DateField name="endDate" label="Delivery ends" looks="ahead" />
          </Columns>
        </Panel>
        <Panel title="Optional">
          <Columns min={240}>
            <CropYearField crop={crop} day={startDate} />
            <DateField name="signedOn" label="Signed on" />
            <DateField name="payOn" label="Pay on" looks="ahead" hint="If you asked to be paid later." />
          </Columns>
          <TextField
            name="notes"
            label="Notes"
            multiline
            hint="Only people with the finance permission see these."
          />
        </Panel>
      </Screen>
    </Form>
  );
}

export function NewContractScreen(): ReactElement {
  return (
    <Guarded needs="finance">
      <ContractForm />
    </Guarded>
  );
}

export function EditContractScreen(): ReactElement {
  return (
    <Guarded needs="finance">
      <WithRecord table="contracts">{(contract) => <ContractForm contract={contract} />}</WithRecord>
    </Guarded>
  );
}
