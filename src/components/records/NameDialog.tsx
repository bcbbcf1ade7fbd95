import { useRef, type ReactElement } from 'react';

import { COMMON_STRINGS } from '../../data/strings/common';
import { nameSchema, parseText } from '../../domain/textSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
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
  const action = useAsyncAction();
  const textRef = useRef(initialText);
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      buttons={[
        <Button key="cancel" label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />,
        <Button
          key="confirm"
          label={confirmLabel}
          isBusy={action.isRunning}
          onPress={() => action.run(async () => onSubmit(parseText(nameSchema, textRef.current)))}
        />,
      ]}
    >
      <NameInput
        field={field}
        surveyId={surveyId}
        insectGroup={null}
        initialText={initialText}
        errorMessage={action.errorMessage}
        onChangeText={(text) => {
          textRef.current = text;
          action.clearError();
        }}
      />
    </Dialog>
  );
}
