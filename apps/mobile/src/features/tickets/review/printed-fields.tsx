import type { ReadField } from '@grain/ledger';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { BuyerField, CropField, CropSheet, typed } from '@/features/lists';
import { Button, Columns, DateField, Input, NumberField, Panel, Stack, TextField, useIsWide } from '@/ui';

import { BushelsField } from './bushels-field';
import { useOpenDoubts } from './use-doubts';
import type { Look, LookOf } from './use-looks';
import { useOpenTicket } from './use-ticket-form';

/** The contract is printed too, but is one of the driver's choices. */
type PrintedField = Exclude<ReadField, 'contractNo'>;

/** Fields that share a line if each gets its `min` width, in the order of the paper. */
const LINES: { fields: PrintedField[]; min: number }[] = [
  { fields: ['ticketNo', 'date'], min: 190 },
  { fields: ['buyer', 'crop'], min: 230 },
  { fields: ['grossLbs', 'tareLbs'], min: 140 },
  { fields: ['netLbs', 'netBushels'], min: 190 },
  { fields: ['moisturePct', 'testWeight'], min: 140 },
  { fields: ['dockagePct', 'foreignMaterialPct'], min: 140 },
];

/** The reader found a crop that the farm does not have. It needs its pounds a bushel before it can be used. */
function UnlistedCrop(): ReactElement | null {
  const { form, ticket } = useOpenTicket();
  const [isAdding, setIsAdding] = useState(false);
  const printed = String(ticket.aiFields.cropName?.value ?? '');
  if (!isAdding && (!printed || form.values.crop)) return null;

  function close(id?: string): void {
    setIsAdding(false);
    if (id) void form.setFieldValue('crop', id);
  }
  return (
    <>
      <Button label={`Add ${printed} to the farm’s crops`} icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && <CropSheet name={printed.charAt(0).toUpperCase() + printed.slice(1)} onClose={close} />}
    </>
  );
}

function Control({ field, look }: { field: PrintedField; look: Look }): ReactElement {
  const { form, figured, ticket, isReview } = useOpenTicket();
  const startsTyping = useIsWide() && isReview && ticket.photoKey === null;
  const isNetWorkedOut = form.values.grossLbs !== '' && form.values.tareLbs !== '';
  switch (field) {
    case 'ticketNo':
      return <TextField {...look} autoFocus={startsTyping} input={{ autoCapitalize: 'characters' }} />;
    case 'date':
      return <DateField {...look} />;
    case 'buyer':
      return <BuyerField {...look} />;
    case 'crop':
      return (
        <Stack gap="sm">
          <CropField {...look} />
          <UnlistedCrop />
        </Stack>
      );
    case 'netLbs':
      if (isNetWorkedOut) return <Input {...look} suffix="lbs" value={typed(figured.netLbs)} disabled />;
      return <NumberField {...look} unit="lbs" whole />;
    case 'grossLbs':
    case 'tareLbs':
      return <NumberField {...look} unit="lbs" whole />;
    case 'netBushels':
      return <BushelsField look={look} />;
    case 'testWeight':
      return <NumberField {...look} unit="lbs/bu" />;
    case 'moisturePct':
    case 'dockagePct':
    case 'foreignMaterialPct':
      return <NumberField {...look} unit="%" />;
  }
}

/** What the reader doubted, each on a line of its own with its strip of the photo. */
export function DoubtfulFields({ lookOf }: { lookOf: LookOf }): ReactElement | null {
  const { first } = useOpenDoubts();
  const doubtful = LINES.flatMap(({ fields }) => fields).filter((field) => first.includes(field));
  if (doubtful.length === 0) return null;
  return (
    <Panel title="Check against the ticket" testID="doubtful-fields">
      {doubtful.map((field) => (
        <Control key={field} field={field} look={lookOf(field)} />
      ))}
    </Panel>
  );
}

/** The rest of what the ticket prints. */
export function PrintedFields({ lookOf }: { lookOf: LookOf }): ReactElement {
  const { first } = useOpenDoubts();
  const lines = LINES.map(({ fields, min }) => ({
    min,
    key: fields[0],
    fields: fields.filter((field) => !first.includes(field)),
  }));
  return (
    <Panel title="On the ticket">
      <Stack gap="sm">
        {lines
          .filter(({ fields }) => fields.length > 0)
          .map(({ key, fields, min }) => (
            <Columns key={key} min={min} gap="sm">
              {fields.map((field) => (
                <Control key={field} field={field} look={lookOf(field)} />
              ))}
            </Columns>
          ))}
      </Stack>
    </Panel>
  );
}
