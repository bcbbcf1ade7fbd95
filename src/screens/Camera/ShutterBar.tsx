import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { OverlayIconButton } from '../../components/OverlayIconButton';
import { Touchable } from '../../components/Touchable';
import { CAMERA_STRINGS } from '../../data/strings/capture';

const SHUTTER_SIZE = 80;

interface ShutterBarProps {
  isCameraReady: boolean;
  isBusy: boolean;
  onShutter(): void;
  onOpenLibrary(): void;
}

export function ShutterBar({
  isCameraReady,
  isBusy,
  onShutter,
  onOpenLibrary,
}: ShutterBarProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <OverlayIconButton
          icon="images-outline"
          label={CAMERA_STRINGS.openLibrary}
          color={COLORS.textPrimary}
          isDisabled={isBusy}
          onPress={onOpenLibrary}
        />
      </View>
      <Touchable
        label={CAMERA_STRINGS.shutter}
        isDisabled={!isCameraReady || isBusy}
        onPress={onShutter}
        style={styles.ring}
      >
        <View style={styles.disc} />
      </Touchable>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 400, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: COLORS.surface,
  },
  disc: { flex: 1, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
});
