import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useSheets } from '@/hooks/useSheets';

import FloatingHeader from '@/components/layout/FloatingHeader';
import FloatingTabBar from '@/components/layout/FloatingTabBar';
import CreateDrawingSheet from '@/sheets/drawings/createDrawing.sheet';

const TabsLayout = (): ReactElement => {
    const { openSheet } = useSheets();

    const renderBars = ({ state, navigateToTab }: BottomTabBarProps): ReactElement => {
        const accent = state.routes[state.index].name === 'community' ? 'community' : 'primary';

        return (
            <>
                <FloatingHeader accent={accent} />
                <FloatingTabBar
                    state={state}
                    navigateToTab={navigateToTab}
                    accent={accent}
                    onCreate={() => void openSheet(CreateDrawingSheet, {})}
                />
            </>
        );
    };

    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={renderBars}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="community" />
            <Tabs.Screen name="palettes" />
            <Tabs.Screen name="account" />
        </Tabs>
    );
};

export default TabsLayout;
