// What an invite and a password link share: both go from the Owner's screen to someone else's phone.
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';

import { type AddressLimit, hostOf, limitOf } from '@/features/account/addresses';
import { useSession } from '@/features/session';
import { copyText, shareText } from '@/platform/share-text';
import { Button, ButtonRow, Notice, toast } from '@/ui';

const WARNINGS: Record<AddressLimit, { title: string; why: string }> = {
  thisDevice: {
    title: 'This link will not work from another phone',
    why: 'means “this device” to whoever opens it.',
  },
  noHttps: {
    title: 'This address will not do for a driver’s phone',
    why: 'is not HTTPS, so the app would have no live camera and would not open with no signal.',
  },
  ownNetwork: {
    title: 'This link works only on your own network',
    why: 'cannot be reached from the road, so tickets would wait until the phone is back on your Wi-Fi.',
  },
};

export function AddressWarning(): ReactElement | null {
  const { serverUrl } = useSession().client;
  const limit = limitOf(serverUrl);
  if (!limit) return null;
  const { title, why } = WARNINGS[limit];
  return (
    <Notice
      tone="warning"
      title={title}
      message={`${hostOf(serverUrl)} ${why} Open Grain Tickets at its public https:// address, and make the link there.`}
    />
  );
}

interface SendButtonsProps {
  link: string;
  /** Goes before the link in a message. */
  message: string;
  /** Tells these buttons from another link's, for a screen reader. */
  name: string;
  /** One more button. */
  children?: ReactNode;
}

export function SendButtons({ link, message, name, children }: SendButtonsProps): ReactElement {
  async function copy(): Promise<void> {
    if (await copyText(link)) toast.success('Link copied');
    else toast.error('Could not copy. Select the link and copy it yourself.');
  }
  return (
    <ButtonRow>
      {shareText && (
        <Button
          icon={Share2}
          label="Share"
          spoken={`Share ${name}`}
          onPress={() => shareText?.(`${message}: ${link}`)}
        />
      )}
      <Button icon={Copy} label="Copy link" spoken={`Copy link for ${name}`} onPress={copy} />
      {children}
    </ButtonRow>
  );
}
