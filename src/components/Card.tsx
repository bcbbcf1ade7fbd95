import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/spacing';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyles.surface, cardStyles.padding, style]} {...viewProps} />;
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: COLORS.surface,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  padding: { padding: SPACING.lg, gap: SPACING.sm },
  selected: {
    backgroundColor: COLORS.primarySurface,
    borderColor: COLORS.primary,
    boxShadow: `inset 0 0 0 1px ${COLORS.primary}`,
  },
});
