import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../types/services';

interface PickerStep {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [step, setStep] = useState<PickerStep>({ mode: 'date', value: initialValue });

  const completeStep = useEffectEvent((value: Date | null) => {
    if (!value) {
      onCancel();
    } else if (mode === 'datetime' && step.mode === 'date') {
      setStep({ mode: 'time', value });
    } else {
      onConfirm(value);
    }
  });

  useEffect(() => {
    let isOpen = true;
    function handleClose(value: Date | null): void {
      if (isOpen) {
        isOpen = false;
        completeStep(value);
      }
    }
    DateTimePickerAndroid.open({
      ...step,
      is24Hour: true,
      onValueChange: (_event, value) => handleClose(value),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        // Rejects when the activity, and with it the dialog, is already gone.
        DateTimePickerAndroid.dismiss(step.mode).catch(() => undefined);
      }
    };
  }, [step]);

  return null;
}
