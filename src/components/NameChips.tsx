import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/fonts';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { NAME_INPUT_STRINGS } from '../data/strings/nameInput';
import type { NameCandidate } from '../domain/autocomplete';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface NameChipsProps {
  /** Null while loading. */
  candidates: readonly NameCandidate[] | null;
  onSelect(candidate: NameCandidate): void;
}

/** One scrolling row whose height does not depend on `candidates`, so that the fields below it never move. */
export function NameChips({ candidates, onSelect }: NameChipsProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const height = Math.max(MIN_TOUCH_SIZE, TEXT_STYLES.body.lineHeight * fontScale + SPACING.xs);
  return (
    <ScrollView
      // A new list starts at its first chip.
      key={candidates?.map((candidate) => candidate.key).join()}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { height }]}
      contentContainerStyle={styles.content}
    >
      {candidates?.map((candidate) => (
        <View key={candidate.key} style={styles.chip}>
          <Chip label={candidate.name} onPress={() => onSelect(candidate)} />
        </View>
      ))}
      {candidates?.length === 0 && (
        <AppText variant="caption" color={COLORS.textSecondary} isCompact>
          {NAME_INPUT_STRINGS.noCompletion}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { alignItems: 'center', gap: SPACING.sm },
  chip: { maxWidth: 260 },
});
