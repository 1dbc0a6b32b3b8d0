import type { BoundingBox, Position } from '@pedalane/core';
import type { ReactElement } from 'react';

/** Zoom levels are Google's: the world is 256 points wide at zoom 0. */
export type CameraTarget =
  | { center: Position; zoom: number; headingDeg?: number; durationMs?: number }
  | { fitPositions: Position[] };

/** Space that `fitPositions` leaves inside the padded area, so that end markers stay whole. */
export const FIT_MARGIN = 32;
export const DEFAULT_CAMERA_DURATION_MS = 500;

export interface MapMarker {
  /** Must change whenever `view` looks different: Android draws the view to a bitmap once. */
  key: string;
  position: Position;
  view: ReactElement;
  /** The width and height of `view`, its shadow included. */
  size: number;
  /** The part of `view` that lies on `position`. The default is its centre. */
  anchor?: 'center' | 'bottom';
  /** Turns the marker clockwise from north, so that it rotates with the map. */
  headingDeg?: number;
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapLine {
  key: string;
  /** Keep the identity of this array between renders: a new array is sent to the map again. */
  positions: Position[];
  color: string;
  width: number;
  zIndex: number;
  onPress?: () => void;
}

/** The part of the map inside its padding. */
export interface MapViewport {
  box: BoundingBox;
  center: Position;
  zoom: number;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The first target is the initial camera. The camera moves each time its identity changes. */
  cameraTarget: CameraTarget;
  /** The heights that controls cover. The camera's centre and Google's logo stay between them. */
  padding?: { top: number; bottom: number };
  markers?: MapMarker[];
  lines?: MapLine[];
  /** False for a preview that ignores gestures. */
  isInteractive?: boolean;
  /** Called once the map is ready, and each time that the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when the rider starts to pan or zoom the map. Only `cameraTarget` rotates it. */
  onGestureStart?: () => void;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
}
