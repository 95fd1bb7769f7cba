import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CORNER_CAMERA } from '@/engine/viewport/testing/viewports';

import {
    renderSurface,
    runAction,
    settleSurface,
} from '@/components/canvas/surface/testing/renderSurface';

const renderRotatedSurface = () =>
    renderSurface({ savedCamera: { ...CORNER_CAMERA, rotationDeg: 300 } });

const getCompass = () => screen.getByRole('adjustable', { name: 'Compass' });

test('announces the rotation', async () => {
    await renderRotatedSurface();

    expect(getCompass()).toHaveAccessibilityValue({ text: '300 degrees' });
});

test('a tap resets the rotation with a haptic', async () => {
    const { getView, services } = await renderRotatedSurface();

    await runAction(() => fireGestureHandler(getByGestureTestId('compass-tap')));

    expect(getView()).toEqual(CORNER_CAMERA);
    expect(services.haptics.playFeedback).toHaveBeenCalledWith('compassReset');
});

test('a quarter circle around it turns the canvas by 90 degrees', async () => {
    const { getView } = await renderRotatedSurface();
    const positions = [
        { x: 24, y: 0 },
        { x: 32, y: 0 },
        { x: 60, y: -12 },
        { x: 80, y: 24 },
    ];

    await runAction(() => fireGestureHandler(getByGestureTestId('compass-drag'), positions));

    expect(getView().rotationDeg).toBeCloseTo(30);
});

test.each([
    ['increment', 315],
    ['decrement', 285],
    ['activate', 0],
])('the accessibility action %s turns the canvas to %d degrees', async (actionName, expected) => {
    const { getView } = await renderRotatedSurface();

    await fireEvent(getCompass(), 'accessibilityAction', { nativeEvent: { actionName } });
    await settleSurface();

    expect(getView().rotationDeg).toBe(expected);
});
