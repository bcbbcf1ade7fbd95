import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { Banner } from '../../components/Banner';
import { layoutStyles } from '../../components/layoutStyles';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { EDITOR_STRINGS, POSITION_STRINGS } from '../../data/strings/recordEditor';
import { isPositionEmpty, parsePosition } from '../../domain/positionInput';
import type { RecordForm } from './useRecordForm';

interface EditorBannersProps {
  form: RecordForm;
  isLocating: boolean;
  onEnterPosition(): void;
  onCheckTime(): void;
}

/** Reports a missing position or time above the photo, where no scrolling is needed. */
export function EditorBanners({
  form,
  isLocating,
  onEnterPosition,
  onCheckTime,
}: EditorBannersProps): ReactElement {
  const { position, timeSource } = form.values;
  // Removing the banner when a fix arrives would move the chips during a tap, so its message changes instead.
  const [hadPosition] = useState(!isPositionEmpty(position));

  function renderPositionBanner(): ReactElement | null {
    if (hadPosition && !isPositionEmpty(position)) {
      return null;
    }
    const { locationSource, locationAccuracyM } = parsePosition(position);
    if (locationSource !== 'none') {
      return (
        <Banner tone="info" icon="location" message={POSITION_STRINGS.formatRecorded(locationAccuracyM)} />
      );
    }
    if (isLocating) {
      return <Banner tone="info" icon="locate" message={POSITION_STRINGS.locating} />;
    }
    return (
      <Touchable label={POSITION_STRINGS.notRecorded} onPress={onEnterPosition}>
        <Banner tone="warning" icon="location-outline" message={POSITION_STRINGS.notRecorded} />
      </Touchable>
    );
  }

  const positionBanner = renderPositionBanner();
  return (
    <View style={layoutStyles.column}>
      {positionBanner && <View style={styles.banner}>{positionBanner}</View>}
      {timeSource === 'manual-needed' && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="time-outline"
            message={EDITOR_STRINGS.timeNeeded}
            action={
              <TextButton label={EDITOR_STRINGS.checkTime} color={COLORS.warningText} onPress={onCheckTime} />
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.sm },
});
