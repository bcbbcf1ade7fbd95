import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { LABELS_BY_KEY } from '../data/classifierLabels';
import type { DictionaryField } from '../data/dictionary/types';
import { FIELD_LABELS } from '../data/strings/common';
import { NAME_INPUT_STRINGS, NAME_PLACEHOLDERS } from '../data/strings/nameInput';
import { completeName, listRecentNames, type NameCandidate } from '../domain/autocomplete';
import { findDictionaryEntry } from '../domain/dictionary';
import { findGroupKey } from '../domain/names';
import { useNameIndex } from '../hooks/useNameIndex';
import { IconButton } from './IconButton';
import { NameChips } from './NameChips';
import { TextField } from './TextField';

interface NameInputProps {
  field: DictionaryField;
  surveyId: string;
  /** Ranks the insects of this group first. */
  insectGroup: string | null;
  /** Read on mount only. */
  initialText: string;
  /** Without it, the family of a dictionary name is shown. */
  hint?: string;
  errorMessage?: string | null;
  /** Receives the text as typed, without normalisation. */
  onChangeText(text: string): void;
  /** Called after `onChangeText` when the chosen insect is in the dictionary. */
  onSelectGroup?(displayName: string): void;
}

/** An uncontrolled name field with recent names or completions below it. */
export function NameInput({
  field,
  surveyId,
  insectGroup,
  initialText,
  hint,
  errorMessage,
  onChangeText,
  onSelectGroup,
}: NameInputProps): ReactElement {
  const index = useNameIndex(field, surveyId);
  // A new `revision` remounts the input, which replaces its text and ends any kana composition.
  const [applied, setApplied] = useState({ text: initialText, revision: 0, shouldFocus: false });
  const [typedText, setTypedText] = useState<string | null>(null);

  const text = typedText ?? applied.text;
  const groupKey = field === 'insectName' ? findGroupKey(insectGroup) : null;
  const listCandidates = typedText === null ? listRecentNames : completeName;

  function applyText(nextText: string, shouldFocus: boolean): void {
    setApplied({ text: nextText, revision: applied.revision + 1, shouldFocus });
    setTypedText(null);
    onChangeText(nextText);
  }

  function selectCandidate(candidate: NameCandidate): void {
    applyText(candidate.name, false);
    if (candidate.groupKey) {
      onSelectGroup?.(LABELS_BY_KEY[candidate.groupKey].displayName);
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        key={applied.revision}
        label={FIELD_LABELS[field]}
        hint={hint ?? findDictionaryEntry(field, text)?.family}
        placeholder={NAME_PLACEHOLDERS[field]}
        defaultValue={applied.text}
        autoFocus={applied.shouldFocus}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={(nextText) => {
          setTypedText(nextText);
          onChangeText(nextText);
        }}
        accessory={
          text !== '' && (
            <IconButton
              icon="close-circle"
              label={NAME_INPUT_STRINGS.formatClearLabel(FIELD_LABELS[field])}
              color={COLORS.strongOutline}
              onPress={() => applyText('', true)}
            />
          )
        }
      />
      <NameChips candidates={index && listCandidates(index, text, groupKey)} onSelect={selectCandidate} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
