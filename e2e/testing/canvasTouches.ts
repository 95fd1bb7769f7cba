import { expect, type Page } from '@playwright/test';

/** Page coordinates, in points. */
export type Position = readonly [x: number, y: number];

const STEP_COUNT = 10;

export const getCanvas = (page: Page) => page.getByRole('img', { name: 'Drawing canvas' });

export const getCompass = (page: Page) => page.getByRole('slider', { name: 'Compass' });

/** Waits until the canvas is still and no sheet covers it. */
export const waitForCanvas = (page: Page) => getCanvas(page).hover({ trial: true });

export const expectRotation = (page: Page, degrees: number) =>
    expect(getCompass(page)).toHaveAttribute('aria-valuenow', String(degrees));

const sampleCurve = (stepCount: number, getPosition: (fraction: number) => Position) =>
    Array.from({ length: stepCount + 1 }, (_, step) => getPosition(step / stepCount));

export const createLine = (start: Position, end: Position, stepCount = STEP_COUNT) =>
    sampleCurve(stepCount, (fraction) => [
        start[0] + (end[0] - start[0]) * fraction,
        start[1] + (end[1] - start[1]) * fraction,
    ]);

/** Angles run clockwise from the positive x axis. */
export const createArc = (center: Position, radius: number, startDeg = 0, endDeg = 360) =>
    sampleCurve(Math.ceil(Math.abs(endDeg - startDeg) / 12), (fraction) => {
        const radians = ((startDeg + (endDeg - startDeg) * fraction) * Math.PI) / 180;
        return [center[0] + radius * Math.cos(radians), center[1] + radius * Math.sin(radians)];
    });

/** Gives control over each step of a gesture. A finger is identified by its argument index. */
export const openTouchscreen = async (page: Page) => {
    const session = await page.context().newCDPSession(page);
    const sendTouches = (
        type: 'touchStart' | 'touchMove' | 'touchCancel',
        positions: readonly Position[],
    ) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: positions.map(([x, y], id) => ({ x, y, id })),
        });
    const sendStylus = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', [x, y]: Position) =>
        session.send('Input.dispatchMouseEvent', {
            type,
            x,
            y,
            button: 'left',
            pointerType: 'pen',
        });

    return {
        /** To add a finger, repeat the positions of those that are already down. */
        pressFingers: (...positions: Position[]) => sendTouches('touchStart', positions),
        /** Moves each finger along its track. The tracks have equal lengths. */
        moveFingers: async (...tracks: (readonly Position[])[]) => {
            for (let step = 0; step < tracks[0].length; step++) {
                const positions = tracks.map((track) => track[step]);
                await sendTouches('touchMove', positions);
            }
        },
        // A late timestamp prevents a fling, during which Chromium would swallow the next tap.
        releaseFingers: () =>
            session.send('Input.dispatchTouchEvent', {
                type: 'touchEnd',
                touchPoints: [],
                timestamp: Date.now() / 1000 + 0.1,
            }),
        cancelFingers: () => sendTouches('touchCancel', []),
        pressStylus: (position: Position) => sendStylus('mousePressed', position),
        moveStylus: async (track: readonly Position[]) => {
            for (const position of track) await sendStylus('mouseMoved', position);
        },
        releaseStylus: (position: Position) => sendStylus('mouseReleased', position),
    };
};

/** Presses one finger for each of `tracks`, moves them together, and lifts them. */
export const dragFingers = async (page: Page, ...tracks: (readonly Position[])[]) => {
    const touchscreen = await openTouchscreen(page);
    await touchscreen.pressFingers(...tracks.map((track) => track[0]));
    await touchscreen.moveFingers(...tracks.map((track) => track.slice(1)));
    await touchscreen.releaseFingers();
};

/** Uses the current tool along `track`. */
export const drawStroke = async (page: Page, track: readonly Position[]) => {
    await waitForCanvas(page);
    await dragFingers(page, track);
};

export const drawLine = (page: Page, start: Position, end: Position) =>
    drawStroke(page, createLine(start, end));

export const tapCanvas = (page: Page, position: Position) => drawStroke(page, [position]);

export const tapWithTwoFingers = async (page: Page) => {
    const touchscreen = await openTouchscreen(page);
    // Both events are queued at once, so that a slow machine does not turn the tap into a hold.
    await Promise.all([
        touchscreen.pressFingers([150, 500], [240, 500]),
        touchscreen.releaseFingers(),
    ]);
};

/** Moves the content by `offset`. */
export const panCanvas = (page: Page, [offsetX, offsetY]: Position) =>
    dragFingers(
        page,
        ...[160, 230].map((x) =>
            createLine([x - offsetX / 2, 400 - offsetY / 2], [x + offsetX / 2, 400 + offsetY / 2]),
        ),
    );

/** Multiplies the zoom by `factor`, and keeps `center` in place. */
export const pinchCanvas = (page: Page, [x, y]: Position, factor: number) => {
    const startRadius = 140 / Math.max(1, factor);
    return dragFingers(
        page,
        ...[-startRadius, startRadius].map((offset) =>
            createLine([x + offset, y], [x + offset * factor, y]),
        ),
    );
};

/** Returns the tracks of three fingers that turn clockwise by `degrees` about `center`. */
export const createRotationTracks = (center: Position, degrees: number) =>
    [0, 120, 240].map((startDeg) => createArc(center, 90, startDeg, startDeg + degrees));

export const rotateCanvas = (page: Page, center: Position, degrees: number) =>
    dragFingers(page, ...createRotationTracks(center, degrees));
