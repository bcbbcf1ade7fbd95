import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { OverlayIconButton } from './OverlayIconButton';

const ACTION_WIDTH = 48;

interface DarkScreenProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  rightAction?: ReactNode;
  children: ReactNode;
}

/** The background, safe areas and title bar around the camera or a full-screen photo. */
export function DarkScreen({
  title,
  closeLabel,
  onClose,
  rightAction,
  children,
}: DarkScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.bar}>
        <OverlayIconButton icon="close" label={closeLabel} color={COLORS.textPrimary} onPress={onClose} />
        <AppText
          variant="heading"
          role="heading"
          color={COLORS.onPrimary}
          align="center"
          numberOfLines={1}
          isCompact
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.rightAction}>{rightAction}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.cameraBackground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  rightAction: { width: ACTION_WIDTH },
});
