import * as fc from 'fast-check';

import { packAnchors, unpackAnchors } from '@/engine/geometry/packing';
import { PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';

const createAnchorLists = (value: fc.Arbitrary<number>) =>
    fc.array(fc.record({ x: value, y: value, inX: value, inY: value, outX: value, outY: value }), {
        minLength: 1,
    });

const anyFiniteAnchors = createAnchorLists(fc.double({ noNaN: true, noDefaultInfinity: true }));

test('anchors with three decimals survive a round trip', async () => {
    const thousandths = fc.integer({ min: -1e12, max: 1e12 }).map((value) => value / 1000);
    await fc.assert(
        fc.property(createAnchorLists(thousandths), (anchors) => {
            expect(unpackAnchors(packAnchors(anchors))).toEqual(anchors);
        }),
        PROPERTY_OPTIONS,
    );
});

test('any finite values unpack to finite values', async () => {
    await fc.assert(
        fc.property(anyFiniteAnchors, (anchors) => {
            const values = unpackAnchors(packAnchors(anchors)).flatMap(Object.values);
            expect(values.filter(Number.isFinite)).toHaveLength(6 * anchors.length);
        }),
        PROPERTY_OPTIONS,
    );
});

test('JSON escapes no character of packed anchors', async () => {
    await fc.assert(
        fc.property(anyFiniteAnchors.map(packAnchors), (packed) => {
            expect(JSON.stringify(packed)).toBe(`"${packed}"`);
        }),
        PROPERTY_OPTIONS,
    );
});
