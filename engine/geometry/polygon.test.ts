import * as fc from 'fast-check';
import pointInPolygon from 'point-in-polygon-hao';

import { createPolygonTest, isLineThroughBounds } from '@/engine/geometry/polygon';
import { PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';

const point = fc.record({ x: fc.nat(500), y: fc.nat(500) });

test('a point off the outline is inside when a reference implementation says so', async () => {
    await fc.assert(
        fc.property(fc.array(point, { minLength: 1 }), fc.array(point), (vertices, points) => {
            const ring = [...vertices, vertices[0]].map(({ x, y }) => [x, y]);
            const getExpected = ({ x, y }: (typeof points)[0]) => pointInPolygon([x, y], [ring]);
            const offOutline = points.filter((candidate) => getExpected(candidate) !== 0);

            expect(offOutline.map(createPolygonTest(vertices))).toEqual(
                offOutline.map(getExpected),
            );
        }),
        PROPERTY_OPTIONS,
    );
});

test.each([
    [0, true],
    [10, true],
    [11, false],
    [-11, false],
])('whether a diagonal touches a square that is %i to its side is %s', (offset, expected) => {
    const edge = { start: { x: 100, y: 100 }, end: { x: -100, y: -100 } };
    const bounds = { minX: offset, minY: 0, maxX: offset + 10, maxY: 10 };

    expect(isLineThroughBounds(edge, bounds)).toBe(expected);
});
