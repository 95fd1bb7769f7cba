import * as fc from 'fast-check';

import { getPathSpline } from '@/engine/document/paths';
import { insertAnchor } from '@/engine/geometry/anchors';
import { packAnchors, unpackAnchors } from '@/engine/geometry/packing';
import { getSegmentCount } from '@/engine/geometry/spline';
import { getDistance } from '@/engine/geometry/vectors';
import { arbitraryPath, PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { samplePath } from '@/engine/testing/curves';

test('adding an anchor leaves the curve in place', async () => {
    await fc.assert(
        fc.property(
            arbitraryPath,
            fc.nat(),
            fc.integer({ min: 1, max: 99 }),
            (path, index, percent) => {
                const segmentCount = getSegmentCount(getPathSpline(path));
                fc.pre(segmentCount > 0);

                const anchors = insertAnchor(
                    unpackAnchors(path.anchors),
                    index % segmentCount,
                    percent / 100,
                );

                const expectedPoints = samplePath(path);
                const distances = samplePath({ ...path, anchors: packAnchors(anchors) }).map(
                    (point, pointIndex) => getDistance(point, expectedPoints[pointIndex]),
                );
                expect(Math.max(...distances)).toBeLessThan(0.02);
            },
        ),
        PROPERTY_OPTIONS,
    );
});
