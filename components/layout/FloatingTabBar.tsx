import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageId } from '@/util/messages';
import { colors, radii, sizes, spacing, type AccentName } from '@/util/theme';

import { useBarInsets } from '@/hooks/useBarInsets';
import { useFormatMessage } from '@/hooks/useFormatMessage';

import Touchable from '@/components/controls/Touchable';
import AccentView from '@/components/layout/AccentView';

const CREATE_BUTTON_SIZE = { width: 64, height: 40 };

type FloatingTabBarProps = Pick<BottomTabBarProps, 'state' | 'navigateToTab'> & {
    accent: AccentName;
    onCreate: () => void;
};

const FloatingTabBar = ({
    state,
    navigateToTab,
    accent,
    onCreate,
}: FloatingTabBarProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const { bottom, left, right } = useBarInsets();

    const renderTab = (name: string, labelId: MessageId, Icon: LucideIcon): ReactElement => {
        const routeIndex = state.routes.findIndex((route) => route.name === name);
        const isSelected = routeIndex === state.index;

        return (
            <Touchable
                role="tab"
                label={formatMessage(labelId)}
                aria-selected={isSelected}
                onPress={() => navigateToTab(state.routes[routeIndex].key)}
                style={styles.item}
            >
                <Icon
                    size={sizes.largeIcon}
                    color={isSelected ? colors.text : colors.secondaryText}
                />
                {isSelected && <View style={styles.indicator} />}
            </Touchable>
        );
    };

    return (
        <View style={[styles.container, { bottom, left, right }]}>
            <View role="tablist" style={styles.bar}>
                {renderTab('index', 'tabs.home', House)}
                {renderTab('community', 'tabs.community', Globe)}
                <Touchable
                    label={formatMessage('tabs.create')}
                    onPress={onCreate}
                    style={styles.item}
                >
                    <AccentView accent={accent} style={styles.createButton}>
                        <Plus size={sizes.largeIcon} color={colors.text} />
                    </AccentView>
                </Touchable>
                {renderTab('palettes', 'tabs.palettes', Palette)}
                {renderTab('account', 'tabs.account', UserRound)}
            </View>
        </View>
    );
};

export default FloatingTabBar;

const styles = StyleSheet.create({
    container: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
    bar: {
        flexDirection: 'row',
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        height: sizes.tabBar,
        borderRadius: radii.lg,
        backgroundColor: colors.card,
    },
    item: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    indicator: {
        position: 'absolute',
        bottom: spacing.sm,
        width: spacing.lg,
        height: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: colors.link,
    },
    createButton: {
        ...CREATE_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.lg,
    },
});
