import { paidBushelsRemoved, type Ticket } from '@grain/ledger';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useCommand, useFarmQuery } from '@/features/session';
import { Button, Form, FormSheet, Inline, Notice, SubmitButton, Text, TextField } from '@/ui';

const USUAL_REASONS = ['Entered twice', 'Load was turned away', 'Not our ticket'];

export function VoidSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }): ReactElement {
  const run = useCommand();
  const paid = useFarmQuery(
    (farm) => paidBushelsRemoved(farm, ticket, { ...ticket, status: 'void' }),
    [ticket],
  );
  const form = useFormik({
    initialValues: { reason: '' },
    async onSubmit({ reason }, helpers) {
      if ((await run({ name: 'ticket.void', input: { id: ticket.id, reason } }, helpers)).ok) onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet
        title="Void this ticket?"
        onClose={onClose}
        footer={<SubmitButton kind="danger" label="Void ticket" />}
      >
        <Text>
          Its bushels come off the contract and go back to the bin. The ticket and its photo are kept, so it
          can be brought back.
        </Text>
        {paid?.map(({ message }, at) => (
          <Notice key={at} tone="warning" message={message} />
        ))}
        <TextField name="reason" label="Reason" />
        <Inline>
          {USUAL_REASONS.map((reason) => (
            <Button
              key={reason}
              size="small"
              label={reason}
              onPress={() => form.setFieldValue('reason', reason)}
            />
          ))}
        </Inline>
      </FormSheet>
    </Form>
  );
}
