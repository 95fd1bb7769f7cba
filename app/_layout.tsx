import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, HEADING_FONT_FAMILY } from '@/util/theme';

import { useAuth } from '@/hooks/useAuth';

import RootStack from '@/components/layout/RootStack';
import SheetHost from '@/components/layout/SheetHost';
import ToastHost from '@/components/layout/ToastHost';

export { default as ErrorBoundary } from '@/components/layout/RecoveryPage';

/** Puts the tabs under a screen that a link opens, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

const RootLayout = (): ReactElement | null => {
    const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: DelaGothicOne_400Regular });
    const { status } = useAuth();
    const isReady = (isFontLoaded || fontError !== null) && status !== 'loading';

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            <ToastHost>
                <SheetHost>
                    <RootStack />
                </SheetHost>
            </ToastHost>
        </GestureHandlerRootView>
    );
};

export default RootLayout;

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.screen },
});
