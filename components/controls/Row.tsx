import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes } from '@/util/theme';

import AppText from '@/components/controls/AppText';
import RowContent, { type RowContentProps } from '@/components/controls/RowContent';
import Touchable from '@/components/controls/Touchable';

type RowProps = RowContentProps & {
    /** Grey text at the end of the row. */
    value?: string;
    /** Shown at the end. It may hold controls only when the row has no `onPress`. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Marks a row that opens another screen or sheet. */
    hasChevron?: boolean;
    /** When set, the row is one option of a radio group and shows a tick while true. */
    isChecked?: boolean;
    isDisabled?: boolean;
    isLoading?: boolean;
};

const Row = ({
    value,
    trailing,
    onPress,
    hasChevron = false,
    isChecked,
    isDisabled = false,
    isLoading = false,
    ...contentProps
}: RowProps): ReactElement => {
    const content = (
        <RowContent {...contentProps}>
            {value !== undefined && (
                <AppText color={colors.secondaryText} numberOfLines={1} style={styles.value}>
                    {value}
                </AppText>
            )}
            {trailing}
            {isLoading && <ActivityIndicator color={colors.link} />}
            {isChecked && <Check size={sizes.icon} color={colors.link} />}
            {hasChevron && <ChevronRight size={sizes.icon} color={colors.secondaryText} />}
        </RowContent>
    );
    if (!onPress) return content;

    return (
        <Touchable
            label={value === undefined ? contentProps.label : `${contentProps.label}, ${value}`}
            accessibilityHint={contentProps.description}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            isDisabled={isDisabled || isLoading}
            onPress={() => onPress()}
        >
            {content}
        </Touchable>
    );
};

export default Row;

const styles = StyleSheet.create({
    value: { maxWidth: '40%' },
});
