import { formatBushels, formatDay, type Movement, showPlain } from '@grain/ledger';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { useNames } from '@/features/lists';
import { useCommand, useMay } from '@/features/session';
import {
  Button,
  factRows,
  Form,
  FormSheet,
  Row,
  space,
  Stack,
  SubmitButton,
  Text,
  TextField,
  toast,
} from '@/ui';

import { movementTitle } from './bin-words';

/** A movement that someone logged. It is corrected by voiding it, never by editing. */
export function MovementSheet({
  movement,
  onClose,
}: {
  movement: Movement;
  onClose: () => void;
}): ReactElement {
  const { id, type, status, measuredBu, grossLbs, tareLbs, netLbs, moisturePct, scaleTicketId } = movement;
  const names = useNames();
  const run = useCommand();
  const mayVoid = useMay(type === 'adjust' ? 'owner' : 'member') && status !== 'void';
  const [isVoiding, setVoiding] = useState(false);
  const form = useFormik({
    initialValues: { reason: '' },
    async onSubmit({ reason }, helpers) {
      if (!(await run({ name: 'movement.void', input: { id, reason } }, helpers)).ok) return;
      toast.success('The movement is void');
      onClose();
    },
  });
  const facts = {
    Date: formatDay(movement.date),
    Measured: measuredBu === null ? '' : `${formatBushels(measuredBu)} bu`,
    [measuredBu === null ? 'Bushels' : 'Difference']: `${formatBushels(movement.bushels)} bu`,
    Gross: showPlain('pounds', grossLbs),
    Tare: showPlain('pounds', tareLbs),
    'Net weight': showPlain('pounds', netLbs),
    Moisture: showPlain('percent', moisturePct),
    'Dried to': moisturePct === null ? '' : showPlain('percent', movement.baseMoisturePct),
    Truck: movement.truck,
    'Wet bin': names.bin(movement.wetBinId),
    Crop: [names.crop(movement.crop), movement.cropYear].filter(Boolean).join(', '),
    'Logged by': names.member(movement.createdBy),
    Note: movement.note,
    'Voided because': movement.voidReason,
  };
  const footer = isVoiding ? (
    <SubmitButton label="Void movement" kind="danger" />
  ) : (
    mayVoid && <Button label="Void…" kind="danger" onPress={() => setVoiding(true)} />
  );
  return (
    <Form form={form}>
      <FormSheet title={movementTitle(movement, names)} onClose={onClose} footer={footer} flush>
        {factRows(Object.entries(facts))}
        {scaleTicketId && (
          <Row
            title="Its scale ticket"
            onPress={() => {
              onClose();
              router.push(`/tickets/${scaleTicketId}`);
            }}
          />
        )}
        {isVoiding && (
          <Stack gap="md" style={{ padding: space.lg }}>
            <TextField name="reason" label="Reason" placeholder="Logged twice" autoFocus />
            <Text variant="secondary">
              It stays in the history and counts toward nothing.
              {movement.toBinId || movement.fromBinId ? ' Both bins go back.' : ''}
            </Text>
          </Stack>
        )}
      </FormSheet>
    </Form>
  );
}
