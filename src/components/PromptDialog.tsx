import { useRef, type ReactElement } from 'react';

import { COLORS } from '../../constants/colors';
import { COMMON_STRINGS } from '../data/strings/common';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface PromptDialogProps {
  title: string;
  message?: string;
  fieldLabel: string;
  placeholder?: string;
  initialText?: string;
  confirmLabel: string;
  /** The message of a rejection appears below the field, which keeps its text. The caller closes the dialog. */
  onSubmit(text: string): Promise<void>;
  onCancel(): void;
}

export function PromptDialog({
  title,
  message,
  fieldLabel,
  placeholder,
  initialText = '',
  confirmLabel,
  onSubmit,
  onCancel,
}: PromptDialogProps): ReactElement {
  const action = useAsyncAction();
  const textRef = useRef(initialText);

  function submitText(): void {
    void action.run(() => onSubmit(textRef.current));
  }

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      buttons={[
        <Button key="cancel" label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />,
        <Button key="confirm" label={confirmLabel} isBusy={action.isRunning} onPress={submitText} />,
      ]}
    >
      {message && <AppText color={COLORS.textSecondary}>{message}</AppText>}
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        defaultValue={initialText}
        errorMessage={action.errorMessage}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          textRef.current = text;
          action.clearError();
        }}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
