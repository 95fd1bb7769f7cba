import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useKeyboardInset } from '@/hooks/useKeyboardInset';

const SAFE_AREA = { top: 47, right: 0, bottom: 34, left: 0 };
const EXPECTED_INSET = 300;
const REPORTED_HEIGHT = Platform.OS === 'ios' ? EXPECTED_INSET + SAFE_AREA.bottom : EXPECTED_INSET;

const SafeArea = ({ children }: PropsWithChildren) => (
    <SafeAreaInsetsContext value={SAFE_AREA}>{children}</SafeAreaInsetsContext>
);

const renderInset = () => renderHook(useKeyboardInset, { wrapper: SafeArea });

const emitKeyboardEvent = (name: string, height: number) =>
    act(() => DeviceEventEmitter.emit(name, { duration: 0, endCoordinates: { height } }));

beforeEach(async () => {
    if (Keyboard.isVisible()) await emitKeyboardEvent('keyboardDidHide', 0);
});

it.each(['keyboardWillShow', 'keyboardDidShow'])('follows the keyboard on %s', async (name) => {
    const { result } = await renderInset();

    await emitKeyboardEvent(name, REPORTED_HEIGHT);

    expect(result.current).toBe(EXPECTED_INSET);
});

it('includes a keyboard that opened before the first render', async () => {
    await emitKeyboardEvent('keyboardDidShow', REPORTED_HEIGHT);

    const { result } = await renderInset();

    expect(result.current).toBe(EXPECTED_INSET);
});

it.each(['keyboardWillHide', 'keyboardDidHide'])('returns to zero on %s', async (name) => {
    await emitKeyboardEvent('keyboardDidShow', REPORTED_HEIGHT);
    const { result } = await renderInset();

    await emitKeyboardEvent(name, 0);

    expect(result.current).toBe(0);
});
