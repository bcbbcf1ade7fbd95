import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { SCREEN_MARGIN, SPACING } from '../../../../constants/spacing';
import { cardStyles } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { NETWORK_STRINGS } from '../../../data/strings/network';
import { findSelectionAt } from '../../../domain/network/hitTest';
import type { OrderedNetwork } from '../../../domain/network/ordering/orderNetwork';
import type { Selection } from '../../../domain/network/selection';
import { useHaptics } from '../../../hooks/useHaptics';
import { ColumnHeadings } from './ColumnHeadings';
import { ColorLegend, ScaleLegend } from './DiagramLegend';
import { DiagramTiles } from './DiagramTiles';
import { ScrollIndicator } from './ScrollIndicator';
import { useDiagramView, type DiagramSizes } from './useDiagramView';
import { ZoomButtons } from './ZoomButtons';

/** In points on the screen. Twice this is the minimum touch target. */
const TAP_TOLERANCE = 22;
const MIN_VIEWPORT_LENGTH = 80;

interface DiagramProps {
  ordered: OrderedNetwork;
  selection: Selection | null;
  onSelect(selection: Selection | null): void;
}

export function Diagram({ ordered, selection, onSelect }: DiagramProps): ReactElement {
  const { network } = ordered;
  const playHaptic = useHaptics();
  const windowSize = useWindowDimensions();
  const [sizes, setSizes] = useState<DiagramSizes | null>(null);
  const view = useDiagramView(
    ordered,
    sizes ?? { frameSize: windowSize, viewportSize: windowSize },
    selection,
  );
  const { layout, panZoom } = view;

  function measureViewport({ nativeEvent: { layout: measured } }: LayoutChangeEvent): void {
    const viewportSize = { width: Math.floor(measured.width), height: Math.floor(measured.height) };
    // A covered screen can report a size of zero.
    if (Math.min(viewportSize.width, viewportSize.height) >= MIN_VIEWPORT_LENGTH) {
      // Opening the selection panel must not move the nodes.
      const keepsFrame = selection !== null && sizes?.frameSize.width === viewportSize.width;
      setSizes({ viewportSize, frameSize: keepsFrame ? sizes.frameSize : viewportSize });
    }
  }

  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const tolerance = TAP_TOLERANCE / panZoom.getTransform().scale;
      const nextSelection = findSelectionAt(layout, panZoom.getContentPoint({ x, y }), tolerance, selection);
      if (nextSelection) {
        playHaptic('tap');
      }
      onSelect(JSON.stringify(nextSelection) === JSON.stringify(selection) ? null : nextSelection);
    });

  return (
    <View style={styles.container}>
      <View style={[cardStyles.surface, styles.card]}>
        <ColumnHeadings network={network} />
        <GestureDetector gesture={Gesture.Race(panZoom.gesture, tap)}>
          <View
            accessible
            role="img"
            aria-label={NETWORK_STRINGS.formatDiagramLabel(
              network.plants.length,
              network.insects.length,
              network.edges.length,
            )}
            accessibilityHint={NETWORK_STRINGS.diagramHint}
            collapsable={false}
            onLayout={measureViewport}
            style={styles.viewport}
          >
            {sizes && (
              <>
                <Animated.View style={panZoom.contentStyle}>
                  <DiagramTiles layout={layout} selection={selection} grid={view.grid} panZoom={panZoom} />
                </Animated.View>
                <ScrollIndicator
                  transform={panZoom.transform}
                  contentHeight={layout.height}
                  viewportHeight={sizes.viewportSize.height}
                />
              </>
            )}
          </View>
        </GestureDetector>
        {!selection && <ColorLegend insects={network.insects} />}
      </View>
      {!selection && (
        <View style={layoutStyles.row}>
          <ScaleLegend />
          <ZoomButtons panZoom={panZoom} minScale={view.minScale} maxScale={view.maxScale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  card: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1, overflow: 'hidden' },
});
