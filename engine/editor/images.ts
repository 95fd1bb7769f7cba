import { CANVAS_SIZE } from '@/engine/constants';
import { getCanvasCorrection } from '@/engine/document/canvasLimits';
import type { PathRecord } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';
import { createNewPath } from '@/engine/editor/newPath';
import { DEFAULT_STYLE, getScreenAngle } from '@/engine/editor/state';
import type { ImagePlacement, View } from '@/engine/editor/types';
import { getBoundsCenter, transformBounds } from '@/engine/geometry/bounds';
import { packAnchors } from '@/engine/geometry/packing';
import { createRectangleAnchors } from '@/engine/geometry/shapes';
import {
    createRotation,
    createScaling,
    multiplyTransforms,
    roundTransform,
    transformPoint,
    translateTransform,
} from '@/engine/geometry/transform';
import type { Bounds, Point, Transform } from '@/engine/geometry/types';
import { subtractVectors, ZERO_VECTOR } from '@/engine/geometry/vectors';

type ImageSize = Pick<ImagePlacement, 'imageW' | 'imageH'>;

/** `center` is in canvas coordinates; `width` and `height` are in screen points. */
export type ImageViewport = View & Readonly<{ center: Point; width: number; height: number }>;

/** A new image spans at most this fraction of the viewport, and of the canvas. */
const SIZE_RATIO = 0.6;

const getPixelBounds = ({ imageW, imageH }: ImageSize): Bounds => ({
    minX: 0,
    minY: 0,
    maxX: imageW,
    maxY: imageH,
});

/** Returns the transform that shows an image upright in the middle of `viewport`, on the canvas. */
export const placeImage = (size: ImageSize, viewport: ImageViewport): Transform => {
    const { imageW, imageH } = size;
    const { center, width, height, zoom } = viewport;
    const scale =
        SIZE_RATIO *
        Math.min(
            width / zoom / imageW,
            height / zoom / imageH,
            CANVAS_SIZE / Math.max(imageW, imageH),
        );
    const pixelBounds = getPixelBounds(size);
    const upright = multiplyTransforms(
        createRotation(getScreenAngle(viewport)),
        createScaling(scale, scale),
    );
    const centered = translateTransform(
        upright,
        subtractVectors(center, transformPoint(upright, getBoundsCenter(pixelBounds))),
    );
    const correction = getCanvasCorrection(transformBounds(centered, pixelBounds)) ?? ZERO_VECTOR;
    return roundTransform(translateTransform(centered, correction));
};

export const createImagePath = (context: EditorContext, image: ImagePlacement): PathRecord =>
    createNewPath(context, {
        ...DEFAULT_STYLE,
        ...image,
        id: context.generateId(),
        kind: 'image',
        anchors: packAnchors(createRectangleAnchors(getPixelBounds(image))),
        closed: true,
    });
