import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { GroupTiles } from '../../components/GroupTiles';
import { Icon } from '../../components/Icon';
import { InsectGroupSheet } from '../../components/InsectGroupSheet';
import { layoutStyles } from '../../components/layoutStyles';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { FIELD_LABELS, GROUP_PICKER_STRINGS } from '../../data/strings/common';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { findGroupKey } from '../../domain/names';
import { FrameInsectButton } from './FrameInsectButton';
import { SuggestionChips } from './SuggestionChips';
import type { RecordForm } from './useRecordForm';

interface GroupSectionProps {
  form: RecordForm;
  /** Absent when the photo is missing. */
  onFrameInsect?(): void;
}

export function GroupSection({ form, onFrameInsect }: GroupSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { insectGroup, suggestions } = form.values;
  const groupKey = findGroupKey(insectGroup);
  const hasSuggestions = suggestions.length > 0;
  const valueText = insectGroup ?? EDITOR_STRINGS.groupPlaceholder;

  function selectGroup(group: string | null): void {
    form.updateEdits({ insectGroup: group });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SectionLabel
        label={GROUP_PICKER_STRINGS.title}
        hint={hasSuggestions ? EDITOR_STRINGS.suggestionNote : EDITOR_STRINGS.noSuggestion}
      />
      {hasSuggestions ? (
        <SuggestionChips suggestions={suggestions} insectGroup={insectGroup} onSelect={selectGroup} />
      ) : (
        <>
          {onFrameInsect && <FrameInsectButton onPress={onFrameInsect} />}
          {form.draft.observation.insectGroup === null && (
            <GroupTiles selectedKey={groupKey} onSelect={selectGroup} />
          )}
        </>
      )}
      <Touchable
        label={`${FIELD_LABELS.insectGroup}、${valueText}`}
        onPress={() => setIsSheetOpen(true)}
        style={[cardStyles.surface, layoutStyles.row, styles.row]}
      >
        <AppText
          variant="bodyLarge"
          color={insectGroup === null ? COLORS.placeholder : COLORS.textPrimary}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary} style={layoutStyles.fill}>
          {groupKey && LABELS_BY_KEY[groupKey].description}
        </AppText>
        <Icon name="chevron-down" color={COLORS.textSecondary} />
      </Touchable>
      {isSheetOpen && (
        <InsectGroupSheet
          insectGroup={insectGroup}
          onSelect={selectGroup}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, padding: SPACING.md, borderRadius: RADII.input },
  value: { flexShrink: 1 },
});
