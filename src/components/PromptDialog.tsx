import type { ReactElement } from 'react';

import { COLORS } from '../../constants/colors';
import { COMMON_STRINGS } from '../data/strings/common';
import { useTextEntry } from '../hooks/useTextEntry';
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
  const entry = useTextEntry(initialText, onSubmit);
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      buttons={[
        <Button key="cancel" label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />,
        <Button key="confirm" label={confirmLabel} isBusy={entry.isSubmitting} onPress={entry.submitText} />,
      ]}
    >
      {message && <AppText color={COLORS.textSecondary}>{message}</AppText>}
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        defaultValue={initialText}
        errorMessage={entry.errorMessage}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={entry.changeText}
        onSubmitEditing={entry.submitText}
      />
    </Dialog>
  );
}
