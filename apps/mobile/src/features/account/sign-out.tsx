import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { unsentWorkOf, useFarms, useSession } from '@/features/session';
import { whatIsUnsent } from '@/features/sync/sync-summary';
import { Button, confirm } from '@/ui';

export function SignOutButton({ kind }: { kind?: 'quiet' }): ReactElement {
  const { auth } = useSession().client;
  const { current, elsewhere } = useFarms();

  async function signOut(): Promise<void> {
    const unsent = whatIsUnsent(current ? [unsentWorkOf(current.farm, current), ...elsewhere] : elsewhere);
    const isOffline = current?.records.status.online === false;
    const warnings = [
      unsent &&
        `Not sent yet: ${unsent}. It stays on this device, where nobody else can see it, and goes when you sign in here again.`,
      isOffline && 'You cannot sign in again, or scan, until you have a signal.',
    ].filter(Boolean);
    const question = {
      title: unsent ? 'Sign out with unsent work?' : 'Sign out with no signal?',
      message: warnings.join(' '),
      yes: 'Sign out',
      no: 'Stay signed in',
    };
    if (warnings.length === 0 || (await confirm(question))) await auth.signOut();
  }

  return <Button label="Sign out" icon={LogOut} kind={kind} onPress={signOut} />;
}
