import { type Contract, formatBushels, leftToDeliverBu } from '@grain/ledger';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';

import { ArchiveButton, DeleteButton } from '@/features/lists';
import { useCommand, useMay, useToday } from '@/features/session';
import { Button, ButtonRow, DateField, Form, FormSheet, SubmitButton, Text } from '@/ui';

function CloseSheet({ contract, onClose }: { contract: Contract; onClose: () => void }): ReactElement {
  const run = useCommand();
  const form = useFormik({
    initialValues: { closedOn: useToday() },
    async onSubmit({ closedOn }, helpers) {
      const input = { id: contract.id, isNew: false, changes: { status: 'closed', closedOn } };
      if ((await run({ name: 'contract.save', input }, helpers)).ok) onClose();
    },
  });
  const left = leftToDeliverBu(contract);
  return (
    <Form form={form}>
      <FormSheet
        title={`Close ${contract.contractNo}?`}
        onClose={onClose}
        footer={<SubmitButton label="Close it" />}
      >
        <Text>
          {left > 0
            ? `The ${formatBushels(left)} bu remaining will no longer count as left to deliver. `
            : ''}
          Money owed on its loads stays owed.
        </Text>
        <DateField name="closedOn" label="Closed on" />
      </FormSheet>
    </Form>
  );
}

/** Close, reopen, archive and delete, each for those who may. */
export function ContractUpkeep({ contract }: { contract: Contract }): ReactElement | null {
  const { id, contractNo, status } = contract;
  const run = useCommand();
  const isOwner = useMay('owner');
  const [isClosing, setClosing] = useState(false);
  if (!useMay('finance')) return null;
  const record = { ...contract, name: contractNo };
  const reopen = (): unknown =>
    run({ name: 'contract.save', input: { id, isNew: false, changes: { status: 'open' } } });
  return (
    <>
      <ButtonRow>
        {isOwner && status === 'closed' && <Button label="Reopen" icon={LockOpen} onPress={reopen} />}
        {isOwner && status !== 'closed' && (
          <Button label="Close contract" icon={Lock} onPress={() => setClosing(true)} />
        )}
        {status !== 'open' && <ArchiveButton kind="contract" record={record} />}
        {isOwner && (
          <DeleteButton kind="contract" record={record} onDone={() => router.dismissTo('/contracts')} />
        )}
      </ButtonRow>
      {isClosing && <CloseSheet contract={contract} onClose={() => setClosing(false)} />}
    </>
  );
}
