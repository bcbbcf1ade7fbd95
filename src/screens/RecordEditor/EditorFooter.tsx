import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { layoutStyles } from '../../components/layoutStyles';
import { COMMON_STRINGS } from '../../data/strings/common';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import type { SaveRecord } from './useSaveRecord';

interface EditorFooterProps extends SaveRecord {
  canContinue: boolean;
  /** Receives the height that the footer covers above the keyboard. */
  onHeightChange(height: number): void;
}

/** The save buttons. They stay above the keyboard. */
export function EditorFooter({
  canContinue,
  onHeightChange,
  save,
  isSaving,
  errorMessage,
}: EditorFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, { paddingBottom: bottom }]}>
      <View
        style={[layoutStyles.column, styles.content]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <ButtonRow>
          {canContinue && (
            <Button
              label={EDITOR_STRINGS.saveAndContinue}
              variant="outlined"
              isDisabled={isSaving}
              onPress={() => save('continue')}
            />
          )}
          <Button label={COMMON_STRINGS.save} isDisabled={isSaving} onPress={() => save('finish')} />
        </ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: COLORS.outline, backgroundColor: COLORS.background },
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
