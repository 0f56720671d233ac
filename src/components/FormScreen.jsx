import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import ErrorNotice from './ErrorNotice';
import Screen from './Screen';
import ScreenFooter from './ScreenFooter';
import ScreenScrollView from './ScreenScrollView';

/**
 * A screen of form fields, with the submit button and `submitError` above the keyboard. Leaving
 * with `hasChanges` asks first, and once `isSaved` the screen calls `onSaved` or goes back.
 */
export default function FormScreen({
  submitLabel,
  submitVariant,
  onSubmit,
  isSubmitting,
  submitError,
  hasChanges = false,
  isSaved = false,
  onSaved,
  scrollRef,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));

  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen {...screenProps}>
      <ScreenScrollView ref={scrollRef} className="gap-4">
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <ErrorNotice error={submitError} />
        <Button
          label={submitLabel}
          variant={submitVariant}
          isBusy={isSubmitting || isSaved}
          onPress={onSubmit}
        />
      </ScreenFooter>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('common.discardChangesTitle')}
        message={t('common.discardChangesMessage')}
        confirmLabel={t('common.discardChanges')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
