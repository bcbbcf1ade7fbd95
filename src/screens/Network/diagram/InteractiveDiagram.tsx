import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '../../../../constants/spacing';
import { layoutStyles } from '../../../components/layoutStyles';
import { findSelectionAt } from '../../../domain/network/hitTest';
import type { OrderedNetwork } from '../../../domain/network/ordering/orderNetwork';
import type { Selection } from '../../../domain/network/selection';
import { useHaptics } from '../../../hooks/useHaptics';
import { DiagramFrame, type DiagramFrameProps } from './DiagramFrame';
import { DiagramTiles } from './DiagramTiles';
import { OffscreenPlantLinks } from './OffscreenPlantLinks';
import { ScrollIndicator } from './ScrollIndicator';
import { useDiagramView, type DiagramSizes } from './useDiagramView';
import { ZoomButtons } from './ZoomButtons';

const TAP_TOLERANCE = MIN_TOUCH_SIZE / 2;

export interface DiagramProps {
  ordered: OrderedNetwork;
  selection: Selection | null;
  onSelect(selection: Selection | null): void;
}

interface InteractiveDiagramProps extends DiagramProps {
  sizes: DiagramSizes;
  frameProps: DiagramFrameProps;
}

export function InteractiveDiagram({
  ordered,
  selection,
  onSelect,
  sizes,
  frameProps,
}: InteractiveDiagramProps): ReactElement {
  const playHaptic = useHaptics();
  const { layout, grid, panZoom, minScale, maxScale } = useDiagramView(ordered, sizes, selection);
  const viewportHeight = sizes.viewportSize.height;

  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const tolerance = TAP_TOLERANCE / panZoom.getTransform().scale;
      const tapped = findSelectionAt(layout, panZoom.getContentPoint({ x, y }), tolerance, selection);
      if (tapped) {
        playHaptic('tap');
      }
      const isAlreadySelected = tapped?.plant === selection?.plant && tapped?.insect === selection?.insect;
      onSelect(isAlreadySelected ? null : tapped);
    });

  return (
    <DiagramFrame
      {...frameProps}
      viewportControls={
        <OffscreenPlantLinks
          plants={layout.plants}
          panZoom={panZoom}
          viewportHeight={viewportHeight}
          onSelect={onSelect}
        />
      }
      zoomButtons={<ZoomButtons panZoom={panZoom} minScale={minScale} maxScale={maxScale} />}
    >
      <GestureDetector gesture={Gesture.Race(panZoom.gesture, tap)}>
        <View collapsable={false} style={layoutStyles.fill}>
          <Animated.View style={panZoom.contentStyle}>
            <DiagramTiles layout={layout} selection={selection} grid={grid} panZoom={panZoom} />
          </Animated.View>
        </View>
      </GestureDetector>
      <ScrollIndicator
        transform={panZoom.transform}
        contentHeight={layout.height}
        viewportHeight={viewportHeight}
      />
    </DiagramFrame>
  );
}
