import { aiMarkOf, first, formatTwoDecimals } from '@grain/ledger';
import Split from 'lucide-react-native/icons/split';
import { Fragment, type ReactElement } from 'react';

import { BinField, FieldField, OwnerField } from '@/features/lists';
import { useFarmQuery, useMay } from '@/features/session';
import {
  Button,
  Checkbox,
  Columns,
  Figure,
  Inline,
  NumberField,
  type Option,
  Panel,
  Seam,
  SelectField,
  Text,
  TextField,
} from '@/ui';

import { LastLoadOffer, SharesNotice } from './offers';
import { ELSEWHERE, sized, splitLast } from './part-values';
import type { LookOf } from './use-looks';
import { useOpenTicket } from './use-ticket-form';

interface AllocationProps {
  lookOf: LookOf;
  choices: Option[];
}

function PartFields({ at, lookOf, choices }: AllocationProps & { at: number }): ReactElement {
  const { form, sharing, ticket } = useOpenTicket();
  const canFinance = useMay('finance');
  const { allocations } = form.values;
  const part = sized(allocations, sharing.keptBu)[at];
  const isSplit = allocations.length > 1;
  const isLast = at === allocations.length - 1;
  const numbered = (label: string): string => (isSplit ? `${label} ${at + 1}` : label);
  const chosen = choices.find(({ value }) => value === allocations[at]?.contractId);
  const printed = at === 0 && ticket.aiFields.contractNo?.value;
  const isOther = printed && !aiMarkOf(ticket, 'contractId', allocations[at]?.contractId);
  const others = allocations.filter((_, index) => index !== at);
  return (
    <>
      {isSplit && (
        <Inline spread>
          <Text variant="strong">Part {at + 1}</Text>
          <Button
            kind="quiet"
            size="small"
            label="Remove"
            spoken={`Remove part ${at + 1}`}
            onPress={() => form.setFieldValue('allocations', others)}
          />
        </Inline>
      )}
      <SelectField
        {...(at === 0 && lookOf('contractNo'))}
        name={`allocations.${at}.contractId`}
        label={numbered('Contract')}
        options={choices}
        hint={
          [chosen?.detail, isOther && `The ticket names contract ${printed}`].filter(Boolean).join('. ') ||
          undefined
        }
      />
      {part?.kind !== 'contract' && (
        <OwnerField name={`allocations.${at}.ownerId`} label={numbered('Whose grain')} />
      )}
      {isSplit && !isLast && (
        <NumberField name={`allocations.${at}.bushels`} label={numbered('Bushels')} unit="bu" />
      )}
      {isSplit && isLast && part && (
        <Figure
          label="The rest of the load"
          value={formatTwoDecimals(part.bushels)}
          unit="bu"
          size="medium"
          color={part.bushels < 0 ? 'red' : 'ink'}
        />
      )}
      {part?.kind === 'spot' && canFinance && (
        <NumberField
          name={`allocations.${at}.unitPrice`}
          label={numbered('Spot price')}
          prefix="$"
          unit="a bushel"
          hint="Leave it blank until you know it."
        />
      )}
    </>
  );
}

/** The driver's choices: where the load's bushels go, and where it came from. */
export function AllocationFields(props: AllocationProps): ReactElement {
  const { form, ticket } = useOpenTicket();
  const { allocations, binId, fieldId, source } = form.values;
  const hasBins = useFarmQuery(async (farm) => Boolean(await first(farm, 'bins', { index: 'all' })), []);
  const mayBeFromBin = hasBins && !ticket.isOpeningBalance;
  return (
    <>
      <Panel title="Goes to">
        {allocations.map((part, at) => (
          <Fragment key={part.id}>
            {at > 0 && <Seam />}
            <PartFields at={at} {...props} />
          </Fragment>
        ))}
        <LastLoadOffer />
        <Inline>
          <Button
            size="small"
            label="Split the load"
            icon={Split}
            onPress={() => form.setFieldValue('allocations', splitLast(allocations, null, ELSEWHERE.storage))}
          />
        </Inline>
      </Panel>
      <Panel title="Came from">
        <Columns min={140}>
          <BinField label="Source bin" none="No bin" />
          <FieldField />
        </Columns>
        {!binId && !fieldId && mayBeFromBin && (
          <Checkbox
            label="From the field"
            value={source === 'field'}
            onChange={(isFromField) => form.setFieldValue('source', isFromField ? 'field' : '')}
          />
        )}
        <SharesNotice />
      </Panel>
    </>
  );
}

/** What is seldom changed. */
export function OtherFields(): ReactElement {
  const { cropYear } = useOpenTicket().sharing;
  return (
    <Panel>
      <Columns min={140}>
        <TextField name="truck" label="Truck" />
        <NumberField name="damagePct" label="Damage" unit="%" />
        <NumberField name="cropYear" label="Crop year" whole placeholder={cropYear?.toString()} />
      </Columns>
      <TextField name="note" label="Note" hint="Everyone on the farm sees this, so leave prices out." />
    </Panel>
  );
}
