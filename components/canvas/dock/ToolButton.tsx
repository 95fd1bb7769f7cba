import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/util/theme';

import Touchable from '@/components/controls/Touchable';

type ToolButtonProps = {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    isSelected?: boolean;
    isDisabled?: boolean;
};

/** Its target fills the toolbar's height, around a smaller accent rectangle. */
const ToolButton = ({
    icon: Icon,
    onPress,
    isSelected,
    ...touchableProps
}: ToolButtonProps): ReactElement => (
    <Touchable
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={styles.target}
        {...touchableProps}
    >
        <View style={[styles.face, isSelected && styles.selected]}>
            <Icon size={sizes.largeIcon} color={colors.text} />
        </View>
    </Touchable>
);

export default ToolButton;

const styles = StyleSheet.create({
    target: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
    face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
    selected: { backgroundColor: colors.accent },
});
