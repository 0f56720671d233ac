import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before an action. It cannot be dismissed while `isBusy`, so the result is never missed. */
export default function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.notNow')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={title} footer={footer} onClose={isBusy ? noop : onClose}>
      {Boolean(message) && <Text color="secondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
