import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/colors';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN, SPACING } from '../../constants/spacing';
import { COMMON_STRINGS } from '../data/strings/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open while mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      onBackdropPress={onClose}
      contentStyle={[styles.container, { marginTop: insets.top + SPACING.lg }]}
    >
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={layoutStyles.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label={COMMON_STRINGS.close} onPress={onClose} />
        </View>
        <ScrollView
          contentContainerStyle={layoutStyles.scrollContent}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.outline,
  },
});
