import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const getKeyboardHeight = (): number =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

/**
 * Returns how far the keyboard reaches above the bottom safe area. `KeyboardAvoidingView` misses a
 * keyboard that is open when it mounts, because Android sends no event when only the focus moves.
 */
export const useKeyboardInset = (): number => {
    const safeArea = useSafeAreaInsets();
    const [height, setHeight] = useState(getKeyboardHeight);

    useEffect(() => {
        const animateHeight = (event: KeyboardEvent, nextHeight: number): void => {
            Keyboard.scheduleLayoutAnimation(event);
            setHeight(nextHeight);
        };
        // Only iOS sends the `Will` events.
        const subscriptions = [
            Keyboard.addListener('keyboardWillShow', (event) =>
                animateHeight(event, event.endCoordinates.height),
            ),
            Keyboard.addListener('keyboardWillHide', (event) => animateHeight(event, 0)),
            Keyboard.addListener('keyboardDidShow', () => setHeight(getKeyboardHeight())),
            Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    // Android's height already excludes the navigation bar.
    return Platform.OS === 'android' ? height : Math.max(0, height - safeArea.bottom);
};
