import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../layout/ConfirmSheet';

/** Asks before the back button, the back gesture or a link discards the screen's unsaved edits. */
export function DiscardGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    setBlockedAction(data.action);
    // A link can close several screens at once, and only the focused one can show a sheet.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.dismiss')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
