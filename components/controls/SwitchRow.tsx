import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '@/util/theme';

import RowContent, { type RowContentProps } from '@/components/controls/RowContent';
import Touchable from '@/components/controls/Touchable';

type SwitchRowProps = RowContentProps & {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
};

/** The whole row is the control, because the platform's switch is smaller than 44 points. */
const SwitchRow = ({
    isOn,
    onChange,
    isDisabled = false,
    ...contentProps
}: SwitchRowProps): ReactElement => (
    <Touchable
        role="switch"
        label={contentProps.label}
        accessibilityHint={contentProps.description}
        aria-checked={isOn}
        isDisabled={isDisabled}
        onPress={() => onChange(!isOn)}
    >
        <RowContent {...contentProps}>
            <View aria-hidden style={styles.indicator}>
                <Switch
                    value={isOn}
                    thumbColor={colors.text}
                    trackColor={{ false: colors.border, true: colors.accent }}
                />
            </View>
        </RowContent>
    </Touchable>
);

export default SwitchRow;

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
});
