import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { layoutStyles } from './layoutStyles';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenProps extends TitleBarProps {
  /** Buttons fixed at the bottom. */
  footer?: ReactNode;
  /** Set when `children` end in a bar that extends below the home indicator and pads itself. */
  hasBottomBar?: boolean;
  children: ReactNode;
}

/** The background, safe areas, title bar and footer of a screen. */
export function Screen({
  footer,
  hasBottomBar = false,
  children,
  ...titleBarProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomBar ? 0 : insets.bottom,
        },
      ]}
    >
      <TitleBar {...titleBarProps} />
      <View style={layoutStyles.fill}>{children}</View>
      {footer && (
        <View style={styles.footer}>
          <View style={[layoutStyles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.outline },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
