import { toRadians } from '@/engine/geometry/angles';
import {
    createRotation,
    createScaling,
    createTranslation,
    IDENTITY_TRANSFORM,
    multiplyTransforms,
} from '@/engine/geometry/transform';
import type { ViewTransform } from '@/engine/viewport/viewTransforms';

const getOperationMatrix = (operation: ViewTransform[number]) => {
    if ('translateX' in operation) return createTranslation(operation.translateX, 0);
    if ('translateY' in operation) return createTranslation(0, operation.translateY);
    if ('scaleX' in operation) return createScaling(operation.scaleX, 1);
    if ('scaleY' in operation) return createScaling(1, operation.scaleY);
    if ('scale' in operation) return createScaling(operation.scale, operation.scale);
    return createRotation(toRadians(parseFloat(operation.rotate)));
};

/** Returns the matrix that a view applies, about its centre, for a `transform` style. */
export const getViewMatrix = (operations: ViewTransform) =>
    operations.map(getOperationMatrix).reduce(multiplyTransforms, IDENTITY_TRANSFORM);
