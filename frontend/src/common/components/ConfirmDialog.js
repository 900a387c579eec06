import { useState } from 'react';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { FailureNotice } from './Notice';
import { PopupSheet } from './PopupSheet';

/**
 * Asks before something that cannot be undone, for as long as it is rendered. If `onConfirm` gives
 * `{error}`, as a mutation does, the reason shows here; otherwise the dialog closes.
 */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  keepTitle,
  onConfirm,
  onClose,
  children,
}) {
  const [failure, setFailure] = useState(null);

  async function handleConfirm() {
    const error = (await onConfirm())?.error;
    if (error) setFailure(error);
    else onClose();
  }

  return (
    <PopupSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={failure} />
          <ActionButton title={confirmTitle} tone="danger" onPress={handleConfirm} />
          <ActionButton title={keepTitle} variant="outline" onPress={onClose} />
        </>
      }
    >
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </PopupSheet>
  );
}
