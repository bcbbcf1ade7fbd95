import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { MIN_TOUCH_SIZE } from '../../../constants/spacing';
import { IconButton } from '../../components/IconButton';
import { CAMERA_STRINGS } from '../../data/strings/capture';

const ZOOM_STEP = 0.2;

interface ZoomControlProps {
  /** 0 to 1. */
  zoom: number;
  /** Can receive a value outside 0 to 1. */
  onChange(zoom: number): void;
}

export function ZoomControl({ zoom, onChange }: ZoomControlProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={CAMERA_STRINGS.zoomOut}
        color={COLORS.onPrimary}
        onPress={() => onChange(zoom - ZOOM_STEP)}
      />
      <Slider
        aria-label={CAMERA_STRINGS.zoom}
        value={zoom}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.cameraTrack}
        thumbTintColor={COLORS.accent}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label={CAMERA_STRINGS.zoomIn}
        color={COLORS.onPrimary}
        onPress={() => onChange(zoom + ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 300, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
