import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../../../constants/spacing';
import type { Network } from '../../../../types/network';
import { cardStyles } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { NETWORK_STRINGS } from '../../../data/strings/network';
import { ColumnHeadings } from './ColumnHeadings';
import { ColorLegend, ScaleLegend } from './DiagramLegend';

export interface DiagramFrameProps {
  network: Network;
  /** False while the selection panel needs the room. */
  hasLegend: boolean;
  onViewportLayout(event: LayoutChangeEvent): void;
}

interface DiagramFrameSlots {
  /** Fills the viewport. Screen readers treat it as one image. */
  children?: ReactNode;
  /** Controls over the viewport. */
  viewportControls?: ReactNode;
  zoomButtons?: ReactNode;
}

/** The card around the viewport, with the column headings and the legends. */
export function DiagramFrame({
  network,
  hasLegend,
  onViewportLayout,
  children,
  viewportControls,
  zoomButtons,
}: DiagramFrameProps & DiagramFrameSlots): ReactElement {
  const label = NETWORK_STRINGS.formatDiagramLabel(
    network.plants.length,
    network.insects.length,
    network.edges.length,
  );
  return (
    <View style={styles.container}>
      <View style={[cardStyles.surface, styles.clipped]}>
        <ColumnHeadings network={network} />
        <View style={layoutStyles.fill}>
          <View
            accessible
            role="img"
            aria-label={label}
            accessibilityHint={NETWORK_STRINGS.diagramHint}
            onLayout={onViewportLayout}
            style={styles.clipped}
          >
            {children}
          </View>
          {viewportControls}
        </View>
        {hasLegend && <ColorLegend insects={network.insects} />}
      </View>
      {hasLegend && (
        <View style={layoutStyles.row}>
          <ScaleLegend />
          <View style={styles.zoomSlot}>{zoomButtons}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  clipped: { flex: 1, overflow: 'hidden' },
  zoomSlot: { width: 2 * MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
