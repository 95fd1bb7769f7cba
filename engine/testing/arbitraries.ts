import * as fc from 'fast-check';

import { packAnchors } from '@/engine/geometry/packing';
import {
    createRotation,
    createScaling,
    multiplyTransforms,
    translateTransform,
} from '@/engine/geometry/transform';
import { createTestPath } from '@/engine/testing/paths';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const coordinate = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 10);

const anchor = fc.record({
    x: coordinate,
    y: coordinate,
    inX: coordinate,
    inY: coordinate,
    outX: coordinate,
    outY: coordinate,
});

const cornerAnchor = anchor.map(({ x, y }) => ({ x, y, inX: 0, inY: 0, outX: 0, outY: 0 }));

const transform = fc
    .tuple(fc.integer({ min: 0, max: 6 }), fc.constantFrom(0.5, 1, 2), fc.constantFrom(0.5, 1, 2))
    .map(([radians, scaleX, scaleY]) =>
        translateTransform(
            multiplyTransforms(createRotation(radians), createScaling(scaleX, scaleY)),
            { x: 1000, y: 1000 },
        ),
    );

/** A position within 100 units of (1000, 1000). */
export const arbitraryPosition = fc
    .tuple(coordinate, coordinate)
    .map(([x, y]) => [1000 + x, 1000 + y] as const);

/** An open or closed, turned and stretched stroke around (1000, 1000). */
export const arbitraryPath = fc
    .record({
        id: fc.uuid(),
        anchors: fc
            .array(fc.oneof(anchor, cornerAnchor), { minLength: 1, maxLength: 5 })
            .map(packAnchors),
        closed: fc.boolean(),
        transform,
    })
    .map((properties) => createTestPath(properties));
