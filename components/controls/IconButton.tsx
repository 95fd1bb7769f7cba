import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '@/util/theme';

import Badge from '@/components/controls/Badge';
import Touchable from '@/components/controls/Touchable';

const MAX_BADGE_COUNT = 99;

type IconButtonProps = {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    color?: string;
    'aria-expanded'?: boolean;
    isDisabled?: boolean;
    badgeCount?: number;
    style?: StyleProp<ViewStyle>;
};

const IconButton = ({
    icon: Icon,
    onPress,
    color = colors.text,
    badgeCount = 0,
    style,
    ...touchableProps
}: IconButtonProps): ReactElement => (
    <Touchable onPress={() => onPress()} style={[styles.button, style]} {...touchableProps}>
        <Icon size={sizes.largeIcon} color={color} />
        {badgeCount > 0 && (
            <Badge
                label={badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount)}
                style={styles.badge}
            />
        )}
    </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
    badge: { position: 'absolute', top: 0, right: 0, paddingVertical: 0 },
});
