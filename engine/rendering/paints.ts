import { IMAGE_PLACEHOLDER_COLOR } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import { clampNumber, roundNumber } from '@/engine/geometry/numbers';
import type { Paint, Region } from '@/engine/rendering/types';

const MAX_SURFACE_STROKE_WIDTH = 4096;

/** A dot grows with the spacing of the dots, so that thinning keeps the density of the ink. */
const MIN_DOT_FRACTION = 0.75;

export type StrokeStyle = Pick<PathRecord, 'strokeColor' | 'strokeWidth' | 'opacity'>;

export const createPaint = (color: string, opacity: number, strokeWidth: number | null): Paint => ({
    key: `${color} ${opacity} ${strokeWidth}`,
    color,
    opacity: clampNumber(opacity, 0, 1),
    strokeWidth,
});

/** A stroke thinner than a pixel becomes a hairline, which native renderers draw much faster. */
export const createStrokePaint = (style: StrokeStyle, region: Region): Paint => {
    const hairlineWidth = Math.floor(100 / region.pixelRatio) / 100;
    const width = roundNumber(style.strokeWidth * region.zoom, 1);
    return createPaint(
        style.strokeColor,
        style.opacity,
        clampNumber(width, hairlineWidth, MAX_SURFACE_STROKE_WIDTH),
    );
};

/** Keeps the high four bits of each channel of a `#RRGGBB` colour. */
const quantizeColor = (color: string): string => `#${color[1]}${color[3]}${color[5]}`;

/** `extent` is the longer side of the path's bounds, in surface points. */
export const createDotPaint = (
    path: PathRecord,
    extent: number,
    spacing: number,
    region: Region,
): Paint => {
    const color =
        path.kind === 'image' ? IMAGE_PLACEHOLDER_COLOR : (path.fillColor ?? path.strokeColor);
    const diameter = clampNumber(path.strokeWidth * region.zoom, extent / 3, extent);
    return createPaint(
        quantizeColor(color),
        Math.ceil(path.opacity * 4) / 4,
        Math.max(roundNumber(MIN_DOT_FRACTION * spacing, 2), Math.round(diameter * 2) / 2),
    );
};
