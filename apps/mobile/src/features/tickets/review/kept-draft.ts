import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

import { confirm, toast } from '@/ui';
import { hasUnsavedWork, isInUse } from '@/ui/fields/leave-guard';
import { useFormInUse } from '@/ui/fields/typing';

import { type TicketForm, useOpenTicket } from './use-ticket-form';

/**
 * Leaving a review keeps what was typed in the Draft, with no question unless the ledger cannot store it.
 * Guarding an exit draws a component again, so it is this one and not the whole form.
 */
export function KeptDraft({ keepDraft }: { keepDraft: (open: TicketForm) => Promise<boolean> }): null {
  const open = useOpenTicket();
  const navigation = useNavigation();
  const isUnsaved = open.isReview && hasUnsavedWork(open.form);
  useFormInUse(open.isReview && isInUse(open.form));

  async function mayLeave(): Promise<boolean> {
    if (!(await keepDraft(open))) {
      return confirm({
        title: 'Leave without saving?',
        message: 'Something typed here is not valid, so your changes could not be kept in the Draft.',
        yes: 'Discard changes',
        no: 'Keep editing',
        danger: true,
      });
    }
    toast.success('Kept as a Draft');
    return true;
  }
  usePreventRemove(isUnsaved, ({ data }) => {
    void mayLeave().then((isFree) => isFree && navigation.dispatch(data.action));
  });

  // A phone may close an app that is out of sight, and a browser gives no time to store anything as it closes.
  const keepNow = useEffectEvent(() => keepDraft(open));
  useEffect(() => {
    if (!isUnsaved) return undefined;
    const hiding = AppState.addEventListener('change', (state) => state === 'background' && void keepNow());
    const closing = new AbortController();
    if (Platform.OS === 'web')
      window.addEventListener('beforeunload', (event) => event.preventDefault(), closing);
    return () => {
      hiding.remove();
      closing.abort();
    };
  }, [isUnsaved]);
  return null;
}
