import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { LABELS_BY_KEY } from '../data/classifierLabels';
import { COMMON_STRINGS, GROUP_PICKER_STRINGS } from '../data/strings/common';
import { findGroupKey } from '../domain/names';
import { nameSchema, parseText } from '../domain/textSchemas';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { GroupTiles } from './GroupTiles';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';
import { TextField } from './TextField';

interface InsectGroupSheetProps {
  insectGroup: string | null;
  /** Receives the stored form of the choice. The caller closes the sheet. */
  onSelect(insectGroup: string | null): void;
  onClose(): void;
}

export function InsectGroupSheet({ insectGroup, onSelect, onClose }: InsectGroupSheetProps): ReactElement {
  const navigation = useNavigation();
  const action = useAsyncAction();
  const selectedKey = findGroupKey(insectGroup);
  const initialText = selectedKey === null ? (insectGroup ?? '') : '';
  const textRef = useRef(initialText);

  function submitText(): void {
    void action.run(async () => {
      const name = parseText(nameSchema, textRef.current);
      const groupKey = findGroupKey(name);
      if (name === initialText) {
        onClose();
      } else {
        onSelect(groupKey === null ? name || null : LABELS_BY_KEY[groupKey].displayName);
      }
    });
  }

  return (
    // Closing applies the typed text, so that a tap outside does not discard it.
    <Sheet
      title={GROUP_PICKER_STRINGS.title}
      onClose={submitText}
      footer={
        <TextField
          label={GROUP_PICKER_STRINGS.customLabel}
          placeholder={GROUP_PICKER_STRINGS.customPlaceholder}
          defaultValue={initialText}
          errorMessage={action.errorMessage}
          returnKeyType="done"
          onChangeText={(text) => {
            textRef.current = text;
          }}
          onSubmitEditing={submitText}
          accessory={
            <IconButton
              icon="checkmark"
              label={COMMON_STRINGS.confirm}
              color={COLORS.primary}
              onPress={submitText}
            />
          }
        />
      }
    >
      <GroupTiles selectedKey={selectedKey} isDetailed onSelect={onSelect} />
      <View style={styles.links}>
        <TextButton
          icon="book-outline"
          label={GROUP_PICKER_STRINGS.openGuide}
          onPress={() => navigation.navigate('Guide')}
        />
        {insectGroup !== null && (
          <TextButton
            icon="close-circle-outline"
            label={GROUP_PICKER_STRINGS.clear}
            onPress={() => onSelect(null)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
