import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import Touchable from '@/components/controls/Touchable';

type CommandButtonProps = {
    label: string;
    /** A shorter form of `label` to show. */
    caption?: string;
    icon?: LucideIcon;
    /** Shown in place of an icon. */
    children?: ReactNode;
    onPress: () => void;
    /** When set, the button is one option of a radio group. */
    isChecked?: boolean;
    /** When set, the button shows and hides other controls. */
    isExpanded?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
};

/** An icon above a caption. Several of them share a row evenly. */
const CommandButton = ({
    label,
    caption = label,
    icon: Icon,
    children,
    onPress,
    isChecked,
    isExpanded,
    isDestructive = false,
    isDisabled = false,
}: CommandButtonProps): ReactElement => {
    const isHighlighted = isChecked || isExpanded;
    const defaultColor = isDestructive ? colors.dangerText : colors.text;
    const color = isHighlighted ? colors.link : defaultColor;

    return (
        <Touchable
            label={label}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            aria-expanded={isExpanded}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, isHighlighted && styles.highlighted]}
        >
            {Icon && <Icon size={sizes.icon} color={color} />}
            {children}
            <AppText
                variant="barCaption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {caption}
            </AppText>
        </Touchable>
    );
};

export default CommandButton;

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs / 2,
        padding: spacing.xs,
        borderRadius: radii.md,
    },
    highlighted: { backgroundColor: colors.band },
});
