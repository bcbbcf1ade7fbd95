import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';

interface PhotoCaptionProps {
  text: string;
  leading?: ReactNode;
  /** A control at the right edge. */
  action?: ReactNode;
}

/** A dark pill that keeps text readable over the camera or a photo. */
export function PhotoCaption({ text, leading, action }: PhotoCaptionProps): ReactElement {
  return (
    <View style={[styles.pill, !action && styles.withoutAction]}>
      {leading}
      <AppText variant="caption" color={COLORS.onPrimary} numberOfLines={2} isCompact style={styles.text}>
        {text}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.darkOverlay,
  },
  withoutAction: { paddingRight: SPACING.md },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
});
