import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '../../i18n';
import { askConfirmation } from './overlayStore';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });
}

/**
 * While `isDirty`, asks before the back button, the back gesture or Android back removes the screen.
 * After a save or a delete, call the returned function to leave without the question, by default going back.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
  return (navigate = navigation.goBack) => {
    isRemovalAllowed.current = true;
    // The user may have left while a slow request was waiting.
    if (navigation.isFocused()) navigate();
  };
}
