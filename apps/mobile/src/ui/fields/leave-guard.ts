import { useFocusEffect } from 'expo-router';
import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import { confirm } from '../ask';
import { holdBrowserExits } from './browser-exits';
import { statusOf } from './form-status';

export function hasUnsavedWork(form: { dirty: boolean; isSubmitting: boolean; status?: unknown }): boolean {
  return form.dirty && !form.isSubmitting && !statusOf(form).saved;
}

/** Unlike `hasUnsavedWork`, it stays true through the save itself. */
export function isInUse(form: Parameters<typeof hasUnsavedWork>[0]): boolean {
  return form.isSubmitting || hasUnsavedWork(form);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Leave without saving?',
    message: 'What you typed here has not been saved.',
    yes: 'Discard changes',
    no: 'Keep editing',
    danger: true,
  });
}

/** Asks before Back, the sidebar or closing the page loses what was typed. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  useFocusEffect(useCallback(() => (unsaved ? holdBrowserExits(confirmDiscard) : undefined), [unsaved]));
}
