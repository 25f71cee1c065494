import { type ReactElement, useState } from 'react';

import { Button, Input, Sheet } from '@/ui';

export function PasteSheet({
  onPaste,
  onClose,
}: {
  onPaste: (text: string) => unknown;
  onClose: () => void;
}): ReactElement {
  const [text, setText] = useState('');
  function paste(): void {
    onClose();
    onPaste(text);
  }
  return (
    <Sheet title="Paste rows" onClose={onClose}>
      <Input
        label="Rows from the sheet"
        hint="Copy them with their headings, from a spreadsheet or the buyer’s web page."
        multiline
        autoFocus
        value={text}
        onChange={setText}
        input={{ autoCorrect: false, autoCapitalize: 'none' }}
      />
      <Button label="Audit these rows" kind="primary" disabled={text.trim() === ''} onPress={paste} />
    </Sheet>
  );
}
