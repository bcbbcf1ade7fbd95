import type { ReactElement, ReactNode } from 'react';

import { COLORS } from '../../constants/colors';
import { COMMON_STRINGS } from '../data/strings/common';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog is busy until this settles, and shows the message of a rejection. The caller closes the dialog. */
  onConfirm(): Promise<void> | void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = COMMON_STRINGS.cancel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const action = useAsyncAction();
  return (
    <Dialog
      title={title}
      onClose={() => !action.isRunning && onCancel()}
      buttons={[
        <Button
          key="cancel"
          label={cancelLabel}
          variant="outlined"
          isDisabled={action.isRunning}
          onPress={onCancel}
        />,
        <Button
          key="confirm"
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isBusy={action.isRunning}
          onPress={() => action.run(async () => onConfirm())}
        />,
      ]}
    >
      {children}
      {message && (
        <AppText color={COLORS.textSecondary} align="center">
          {message}
        </AppText>
      )}
      {action.errorMessage && <Banner tone="error" message={action.errorMessage} />}
    </Dialog>
  );
}
