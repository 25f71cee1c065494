import { FormikContext } from 'formik';
import { type ReactElement, use } from 'react';

import { QuestionHost } from './ask';
import { DialogFrame, type DialogFrameProps } from './dialog-frame';
import { confirmDiscard, hasUnsavedWork } from './fields/leave-guard';

/** A dialog with any content. It is open for as long as it is rendered. */
export function Sheet({ children, ...frame }: DialogFrameProps): ReactElement {
  return (
    <DialogFrame {...frame}>
      {children}
      <QuestionHost />
    </DialogFrame>
  );
}

/** A Sheet that is the whole of the `<Form>` around it: closing asks before typed text is lost. */
export function FormSheet({ onClose, ...sheet }: DialogFrameProps): ReactElement {
  const form = use(FormikContext);
  async function close(): Promise<void> {
    if (!hasUnsavedWork(form) || (await confirmDiscard())) onClose();
  }
  return <Sheet {...sheet} onClose={() => void close()} />;
}
