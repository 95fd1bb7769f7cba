import { rotateVector } from '@/engine/viewport/camera';
import {
    MAX_MARKER_COUNT,
    placeEdgeMarker,
    selectMarkerTargets,
} from '@/engine/viewport/edgeMarkers';
import { createViewport } from '@/engine/viewport/testing/viewports';

const AREA = {
    bounds: { minX: 0, minY: 100, maxX: 390, maxY: 744 },
    obstacle: { minX: 318, minY: 112, maxX: 366, maxY: 160 },
};

test('a marker sits inside the side that faces its target', () => {
    const placement = placeEdgeMarker(createViewport(), AREA, { x: 9000, y: 422 });

    expect(placement).toEqual({ x: 368, y: 422, angleDeg: 0 });
});

test('a marker follows the rotation of the canvas', () => {
    const viewport = createViewport({ rotationDeg: 90 });

    const placement = placeEdgeMarker(viewport, AREA, { x: 9000, y: 422 });

    expect(placement).toEqual({ x: expect.closeTo(195), y: 722, angleDeg: expect.closeTo(90) });
});

test('a marker steps aside for the obstacle', () => {
    const placement = placeEdgeMarker(createViewport(), AREA, { x: 1695, y: -2578 });

    expect(placement).toMatchObject({ x: 296, y: 122 });
});

test('a target on the screen gets no marker', () => {
    expect(selectMarkerTargets(createViewport(), AREA, [{ x: 100, y: 300 }])).toEqual([]);
});

test('of two targets in one direction, the nearer gets the marker', () => {
    const targets = [9000, 2000].map((x) => ({ x, y: 422 }));

    expect(selectMarkerTargets(createViewport(), AREA, targets)).toEqual([targets[1]]);
});

test('a full room gets a limited number of markers', () => {
    const targets = Array.from({ length: 49 }, (_, index) =>
        rotateVector({ x: 9000, y: 0 }, index * 7),
    );

    expect(selectMarkerTargets(createViewport(), AREA, targets)).toHaveLength(MAX_MARKER_COUNT);
});
