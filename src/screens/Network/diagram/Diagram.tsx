import { useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { DiagramFrame } from './DiagramFrame';
import { InteractiveDiagram, type DiagramProps } from './InteractiveDiagram';
import type { DiagramSizes } from './useDiagramView';

/** A covered screen can report a size of zero. */
const MIN_VIEWPORT_LENGTH = 20;

/** Measures the viewport in an empty frame, then draws the diagram for that size. */
export function Diagram(props: DiagramProps): ReactElement {
  const hasSelection = props.selection !== null;
  const [sizes, setSizes] = useState<DiagramSizes | null>(null);

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const viewportSize = { width: Math.floor(layout.width), height: Math.floor(layout.height) };
    if (Math.min(viewportSize.width, viewportSize.height) >= MIN_VIEWPORT_LENGTH) {
      // Opening the selection panel must not move the nodes.
      const keepsFrame = hasSelection && sizes?.frameSize.width === viewportSize.width;
      setSizes({ viewportSize, frameSize: keepsFrame ? sizes.frameSize : viewportSize });
    }
  }

  const frameProps = {
    network: props.ordered.network,
    hasLegend: !hasSelection,
    onViewportLayout: measureViewport,
  };
  return sizes ? (
    <InteractiveDiagram {...props} sizes={sizes} frameProps={frameProps} />
  ) : (
    <DiagramFrame {...frameProps} />
  );
}
