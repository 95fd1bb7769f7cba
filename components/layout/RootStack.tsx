import { DarkTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { colors, durations } from '@/util/theme';

import { DELETE_ACCOUNT_KEY } from '@/hooks/mutations/useDeleteAccount';
import { useCurrentUserQuery } from '@/hooks/queries/useCurrentUserQuery';
import { useAuth } from '@/hooks/useAuth';
import { useFormatMessage } from '@/hooks/useFormatMessage';
import { useHideBlockedUsers } from '@/hooks/useHideBlockedUsers';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';

const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.screen, primary: colors.accent },
};

/** The root navigator, with the reactions to events that can happen on any screen. */
const RootStack = (): ReactElement => {
    const formatMessage = useFormatMessage();
    const { library, queryClient } = useRuntime();
    const { status } = useAuth();
    const { showToast } = useToast();
    const requireSignIn = useRequireSignIn();
    const isTabScreen = useSegments()[0] === '(tabs)';
    useCurrentUserQuery();
    useHideBlockedUsers();

    const handleSessionLoss = useEffectEvent(() => {
        // Deleting the account revokes its token, which the socket can report before the response.
        if (queryClient.isMutating({ mutationKey: DELETE_ACCOUNT_KEY })) return;
        // The tabs explain a suspension in a banner, which the toast would repeat.
        if (status === 'suspended' && isTabScreen) return;
        void requireSignIn();
    });
    useEffect(() => {
        if (status === 'expired' || status === 'suspended') handleSessionLoss();
    }, [status]);

    useEffect(
        () =>
            library.subscribeToRecoveries(({ title }) =>
                showToast({ message: formatMessage('offlineCopy.recovered', { title }) }),
            ),
        [library, showToast, formatMessage],
    );

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <Stack
                screenOptions={({ route }) => ({
                    headerShown: false,
                    animation: 'fade_from_bottom',
                    animationDuration: durations.transition,
                    // iOS's back swipe would take drags from the canvas and from sliders.
                    gestureEnabled: route.name !== 'drawings/[id]/index',
                    fullScreenGestureEnabled: false,
                })}
            />
        </ThemeProvider>
    );
};

export default RootStack;
