import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../../constants/colors';
import { RADII } from '../../../../constants/spacing';
import { IconButton } from '../../../components/IconButton';
import { NETWORK_STRINGS } from '../../../data/strings/network';
import type { PanZoom } from '../../../hooks/usePanZoom';
import { useTransformState } from './useTransformState';

const ZOOM_FACTOR = Math.SQRT2;
const SCALE_TOLERANCE = 1.01;

interface ZoomButtonsProps {
  panZoom: PanZoom;
  minScale: number;
  maxScale: number;
}

export function ZoomButtons({ panZoom, minScale, maxScale }: ZoomButtonsProps): ReactElement {
  const { canZoomIn, canZoomOut } = useTransformState(panZoom, ({ scale }) => {
    'worklet';
    return { canZoomIn: scale * SCALE_TOLERANCE < maxScale, canZoomOut: scale > minScale * SCALE_TOLERANCE };
  });
  const zoomBy = (factor: number): void => panZoom.zoomTo(panZoom.getTransform().scale * factor);
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={NETWORK_STRINGS.zoomOut}
        color={COLORS.primary}
        isDisabled={!canZoomOut}
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="add"
        label={NETWORK_STRINGS.zoomIn}
        color={COLORS.primary}
        isDisabled={!canZoomIn}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',

    borderRadius: RADII.pill,
    backgroundColor: COLORS.primarySurface,
  },
});
