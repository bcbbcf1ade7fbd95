import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../constants/spacing';

const column = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** A centred column with the screen margins. */
  column,
  /** The `contentContainerStyle` of a screen's ScrollView. */
  scrollContent: { ...column, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** A row whose items wrap, for chips. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
