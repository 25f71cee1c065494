import { BOOKS_ID, closedThroughOf, formatDay } from '@grain/ledger';
import { useFormik } from 'formik';
import BookLock from 'lucide-react-native/icons/book-lock';
import { type ReactElement, useState } from 'react';

import { useCommand, useFarmQuery, useMay, useToday } from '@/features/session';
import {
  Button,
  DateField,
  Form,
  FormSheet,
  Panel,
  Row,
  type StatusTarget,
  SubmitButton,
  Text,
  toast,
} from '@/ui';

function BooksSheet({
  closedThrough,
  onClose,
}: {
  closedThrough: string | null;
  onClose: () => void;
}): ReactElement {
  const run = useCommand();
  const lastYearsEnd = `${Number(useToday().slice(0, 4)) - 1}-12-31`;

  async function save(changes: { closedThrough: string }, helpers: StatusTarget): Promise<void> {
    if (!(await run({ name: 'books.save', input: { id: BOOKS_ID, isNew: false, changes } }, helpers)).ok)
      return;
    toast.success(changes.closedThrough ? 'The books are closed' : 'The books are open');
    onClose();
  }

  const form = useFormik({ initialValues: { closedThrough: closedThrough ?? lastYearsEnd }, onSubmit: save });
  return (
    <Form form={form}>
      <FormSheet title="Close the books" onClose={onClose} footer={<SubmitButton label="Close the books" />}>
        <DateField name="closedThrough" label="Closed through" />
        <Text color="muted">
          After this, nothing dated on or before that day changes without an Owner’s yes. Work that someone
          did with no signal is still saved, and shows under Needs a look.
        </Text>
        {closedThrough && (
          <Button label="Open the books again" onPress={() => save({ closedThrough: '' }, form)} />
        )}
      </FormSheet>
    </Form>
  );
}

export function BooksPanel(): ReactElement | null {
  const isOwner = useMay('owner');
  const closedThrough = useFarmQuery(closedThroughOf, []) ?? null;
  const [isOpen, setOpen] = useState(false);
  if (!isOwner && !closedThrough) return null;
  return (
    <>
      <Panel rows>
        <Row
          icon={BookLock}
          title={closedThrough ? `Books closed through ${formatDay(closedThrough)}` : 'Close the books'}
          detail="Keeps a finished year as you reported it"
          onPress={isOwner ? () => setOpen(true) : undefined}
        />
      </Panel>
      {isOpen && <BooksSheet closedThrough={closedThrough} onClose={() => setOpen(false)} />}
    </>
  );
}
