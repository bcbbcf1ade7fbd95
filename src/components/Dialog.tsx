import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/colors';
import { RADII, SCREEN_MARGIN, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  /** Called by Android's back button. A tap outside only hides the keyboard, so it cannot discard typed text. */
  onClose(): void;
  /** Button elements; they stay visible while `children` scroll. */
  buttons?: ReactElement[];
  children?: ReactNode;
}

/** A centred dialog. It is open while mounted. */
export function Dialog({ title, onClose, buttons, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      onBackdropPress={Keyboard.dismiss}
      contentStyle={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <View style={styles.panel}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {children}
        </ScrollView>
        {buttons && <ButtonRow>{buttons}</ButtonRow>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.background,
  },
  content: { gap: SPACING.md },
});
