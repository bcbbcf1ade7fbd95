import { useRef } from 'react';

import { useAsyncAction } from './useAsyncAction';

interface TextEntry {
  /** Also clears `errorMessage`. */
  changeText(text: string): void;
  submitText(): void;
  isSubmitting: boolean;
  /** The Japanese message of the last rejection by `onSubmit`. */
  errorMessage: string | null;
}

/** Holds the text of an uncontrolled input and submits it. */
export function useTextEntry(
  initialText: string,
  onSubmit: (text: string) => Promise<void> | void,
): TextEntry {
  const action = useAsyncAction();
  const textRef = useRef(initialText);
  return {
    changeText(text) {
      textRef.current = text;
      action.clearError();
    },
    submitText: () => void action.run(async () => onSubmit(textRef.current)),
    isSubmitting: action.isRunning,
    errorMessage: action.errorMessage,
  };
}
