import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { layoutStyles } from '../../components/layoutStyles';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { NETWORK_STRINGS } from '../../data/strings/network';
import type { SelectionDescription } from './describeSelection';

// Both are multiplied by the font scale. Below MIN_TEXT_WIDTH, the button moves to its own line.
const MIN_WINDOW_WIDTH_FOR_PHOTO = 360;
const MIN_TEXT_WIDTH = 140;

interface SelectionHeaderProps {
  description: SelectionDescription;
  photoPath: string | null;
  onOpenRecords(): void;
}

export function SelectionHeader({
  description,
  photoPath,
  onOpenRecords,
}: SelectionHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const renderCaption = (text?: string): ReactElement | null =>
    text ? (
      <AppText variant="caption" color={COLORS.textSecondary}>
        {text}
      </AppText>
    ) : null;

  return (
    <View style={styles.header}>
      <View style={layoutStyles.wrappingRow}>
        {width >= MIN_WINDOW_WIDTH_FOR_PHOTO * fontScale && (
          <PhotoThumbnail photoPath={photoPath} size={48} />
        )}
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {renderCaption(description.groupName)}
          <AppText variant="heading" role="heading" numberOfLines={3}>
            {description.heading}
          </AppText>
          {renderCaption(description.summary)}
        </View>
        <Chip label={NETWORK_STRINGS.openRecords} onPress={onOpenRecords} />
      </View>
      {renderCaption(description.rowsLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  text: { flexGrow: 1, maxWidth: '100%' },
});
