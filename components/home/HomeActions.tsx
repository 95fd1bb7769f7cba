import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

type ActionTileProps = {
    label: string;
    icon: LucideIcon;
    isLoading?: boolean;
    onPress: () => void;
};

const ActionTile = ({
    label,
    icon: Icon,
    isLoading = false,
    onPress,
}: ActionTileProps): ReactElement => (
    <Touchable label={label} isDisabled={isLoading} onPress={onPress} style={styles.tile}>
        {isLoading ? (
            <ActivityIndicator color={colors.link} />
        ) : (
            <Icon size={sizes.icon} color={colors.link} />
        )}
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
        </AppText>
    </Touchable>
);

export type HomeActionsProps = {
    onCreateOffline: () => void;
    onCreateOnline: () => void;
    onOpenCommunity: () => void;
    isCreatingOffline: boolean;
    isCreatingOnline: boolean;
};

const HomeActions = (actions: HomeActionsProps): ReactElement => {
    const formatMessage = useFormatMessage();

    return (
        <View style={styles.tiles}>
            <ActionTile
                icon={Smartphone}
                label={formatMessage('create.offline')}
                isLoading={actions.isCreatingOffline}
                onPress={actions.onCreateOffline}
            />
            <ActionTile
                icon={Cloud}
                label={formatMessage('create.online')}
                isLoading={actions.isCreatingOnline}
                onPress={actions.onCreateOnline}
            />
            <ActionTile
                icon={Globe}
                label={formatMessage('home.community')}
                onPress={actions.onOpenCommunity}
            />
        </View>
    );
};

export default HomeActions;

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.sm, maxWidth: sizes.maxContentWidth },
    tile: {
        flex: 1,
        alignItems: 'flex-start',
        gap: spacing.sm,
        padding: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radii.lg,
        backgroundColor: colors.control,
    },
});
