import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '../../data/strings/common';
import { nameSchema, parseText } from '../../domain/textSchemas';
import { useTextEntry } from '../../hooks/useTextEntry';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { NameInput } from '../NameInput';

interface NameDialogProps {
  title: string;
  field: 'flowerName' | 'insectName';
  surveyId: string;
  initialText: string;
  confirmLabel: string;
  /** Receives the stored form of the name. The message of a rejection appears below the field. */
  onSubmit(name: string): Promise<void> | void;
  onCancel(): void;
}

/** Asks for one flower or insect name, with autocomplete. */
export function NameDialog({
  title,
  field,
  surveyId,
  initialText,
  confirmLabel,
  onSubmit,
  onCancel,
}: NameDialogProps): ReactElement {
  const entry = useTextEntry(initialText, (text) => onSubmit(parseText(nameSchema, text)));
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      buttons={[
        <Button key="cancel" label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />,
        <Button key="confirm" label={confirmLabel} isBusy={entry.isSubmitting} onPress={entry.submitText} />,
      ]}
    >
      <NameInput
        field={field}
        surveyId={surveyId}
        insectGroup={null}
        initialText={initialText}
        errorMessage={entry.errorMessage}
        onChangeText={entry.changeText}
      />
    </Dialog>
  );
}
