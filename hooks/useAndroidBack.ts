import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button, in place of leaving the screen. */
export const useAndroidBack = (onBack: () => void): void => {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android') return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
};
