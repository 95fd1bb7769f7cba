import { useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

/**
 * Darkens the status bar's text over a white screen. iOS reads the style from the top screen's
 * `statusBarStyle`, and from `StatusBar` only while an overlay such as a toast is mounted.
 */
const DarkStatusBar = (): ReactElement | null => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();

    useEffect(() => {
        navigation.setOptions({ statusBarStyle: 'dark' });
        return () => navigation.setOptions({ statusBarStyle: 'light' });
    }, [navigation]);

    return isFocused ? <StatusBar style="dark" /> : null;
};

export default DarkStatusBar;
