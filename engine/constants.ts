import type { Bounds } from '@/engine/geometry/types';

export const CANVAS_SIZE = 100_000;
export const CANVAS_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: CANVAS_SIZE, maxY: CANVAS_SIZE };
export const CANVAS_COLOR = '#FFFFFF';
/** Stands for an image that is too small to decode, or whose file is missing. */
export const IMAGE_PLACEHOLDER_COLOR = '#D0D4DC';

export const LAYER_COUNT = 5;
/** In code points. */
export const MAX_LAYER_NAME_LENGTH = 30;

export const MAX_PATH_COUNT = 250_000;
export const MAX_ANCHOR_COUNT = 2_000;

export const MIN_STROKE_WIDTH = 1;
export const MAX_STROKE_WIDTH = 64;
export const MIN_OPACITY = 0.05;

/** The eraser's diameter, in screen points. */
export const MIN_ERASER_SIZE = 8;
export const MAX_ERASER_SIZE = 96;

/** Half of a 44-point touch target. */
export const TOUCH_RADIUS = 22;
/** A pointer that stays within this many screen points of its down position is a tap. */
export const TAP_SLOP = 6;
