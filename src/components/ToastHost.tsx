import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { COLORS } from '../../constants/colors';
import { RADII, SCREEN_MARGIN, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ToastTone = 'success' | 'error';

const VISIBILITY_MS: Record<ToastTone, number> = { success: 1800, error: 6000 };

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast(message: string | undefined, icon: IconName, backgroundColor: string): ReactElement {
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={COLORS.onPrimary} />
      <AppText color={COLORS.onPrimary} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast(text1, 'checkmark-circle', COLORS.primary),
  error: ({ text1 }) => renderToast(text1, 'alert-circle', COLORS.error),
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.xs} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  message: { flexShrink: 1 },
});
