import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
    StyleSheet,
    TextInput,
    View,
    type StyleProp,
    type TextInputProps,
    type ViewStyle,
} from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/util/theme';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import AppText from '@/components/controls/AppText';

export type TextFieldProps = TextInputProps & {
    label: string;
    /** Keeps the label for screen readers only, as in a search or chat field. */
    isLabelHidden?: boolean;
    hint?: string;
    /** Replaces the hint and marks the field. */
    error?: string | null;
    icon?: LucideIcon;
    /** Shown inside the field, after the text. */
    trailing?: ReactNode;
    containerStyle?: StyleProp<ViewStyle>;
    ref?: Ref<ComponentRef<typeof TextInput>>;
};

const TextField = ({
    label,
    isLabelHidden = false,
    hint,
    error,
    icon: Icon,
    trailing,
    containerStyle,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement => {
    const [isFocused, setIsFocused] = useState(false);
    useAnnouncement(error);

    return (
        <View style={[styles.container, containerStyle]}>
            {!isLabelHidden && (
                <AppText variant="label" aria-hidden style={styles.note}>
                    {label}
                </AppText>
            )}
            <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
                {Icon && (
                    <View style={styles.icon}>
                        <Icon size={sizes.icon} color={colors.secondaryText} />
                    </View>
                )}
                <TextInput
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    keyboardAppearance="dark"
                    placeholderTextColor={colors.secondaryText}
                    cursorColor={colors.link}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, style]}
                    {...inputProps}
                />
                {trailing}
            </View>
            {!!error && (
                <AppText
                    variant="caption"
                    role="alert"
                    color={colors.dangerText}
                    style={styles.note}
                >
                    {error}
                </AppText>
            )}
            {!error && !!hint && (
                <AppText variant="caption" color={colors.secondaryText} style={styles.note}>
                    {hint}
                </AppText>
            )}
        </View>
    );
};

export default TextField;

const styles = StyleSheet.create({
    container: { gap: spacing.sm },
    note: { paddingHorizontal: spacing.sm },
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: sizes.border,
        borderColor: colors.border,
        borderRadius: radii.lg,
        backgroundColor: colors.input,
    },
    focused: {
        borderColor: colors.accent,
        boxShadow: `0 0 0 ${spacing.xs}px ${colors.focusHalo}`,
    },
    invalid: { borderColor: colors.danger, boxShadow: 'none' },
    icon: { marginLeft: spacing.md },
    input: {
        ...typography.row,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.row,
        padding: spacing.md,
        color: colors.text,
        // The frame shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
