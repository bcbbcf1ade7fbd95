import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Suggestion } from '../../../types/models';
import { Chip } from '../../components/Chip';
import { layoutStyles } from '../../components/layoutStyles';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { GROUP_SPRITES } from '../../data/sprites';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { findGroupKey } from '../../domain/names';

interface SuggestionChipsProps {
  suggestions: readonly Suggestion[];
  insectGroup: string | null;
  onSelect(displayName: string): void;
}

export function SuggestionChips({ suggestions, insectGroup, onSelect }: SuggestionChipsProps): ReactElement {
  return (
    <View style={layoutStyles.wrappingRow}>
      {suggestions.map(({ label, confidence }) => (
        <Chip
          key={label}
          label={EDITOR_STRINGS.formatSuggestion(
            LABELS_BY_KEY[label].displayName,
            Math.round(confidence * 100),
          )}
          sprite={GROUP_SPRITES[label]}
          isSelected={label === findGroupKey(insectGroup)}
          onPress={() => onSelect(LABELS_BY_KEY[label].displayName)}
        />
      ))}
    </View>
  );
}
