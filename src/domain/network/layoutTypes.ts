import type { NetworkNode } from '../../../types/network';
import type { Rect, Size } from '../../../types/services';
import type { Point } from '../panZoom';

export type Side = 'plant' | 'insect';

/** `below` suits a few edges on a narrow frame. `beside` keeps labels outside the area that edges cross. */
export type LabelPlacement = 'below' | 'beside';

interface Label {
  lines: string[];
  bounds: Rect;
}

/** `x` and `y` are the centre of the circle. */
export interface LayoutNode extends NetworkNode, Point {
  side: Side;
  radius: number;
  color: string;
  label: Label;
}

export interface LayoutEdge {
  plant: LayoutNode;
  insect: LayoutNode;
  weight: number;
  width: number;
}

export interface NetworkLayout extends Size {
  labelPlacement: LabelPlacement;
  /** From top to bottom. */
  plants: LayoutNode[];
  insects: LayoutNode[];
  edges: LayoutEdge[];
}

/** A vertical range of a layout. */
export interface Slice {
  top: number;
  bottom: number;
}
