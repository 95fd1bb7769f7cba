import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorName } from '@/util/colorNames';
import { colors, radii, sizes } from '@/util/theme';

import { useFormatMessage } from '@/hooks/useFormatMessage';

import Touchable from '@/components/controls/Touchable';
import ColorDot from '@/components/palettes/ColorDot';

type SwatchProps = {
    color: string;
    isSelected: boolean;
    onSelect: (color: string) => void;
};

const Swatch = ({ color, isSelected, onSelect }: SwatchProps): ReactElement => {
    const formatMessage = useFormatMessage();
    const name = useMemo(() => getColorName(color), [color]);

    return (
        <Touchable
            role="radio"
            label={formatMessage('color.swatch', { name, hex: color })}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={styles.target}
        >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <ColorDot color={color} size={sizes.swatch} />
            </View>
        </Touchable>
    );
};

export default memo(Swatch);

const styles = StyleSheet.create({
    target: { alignItems: 'center', justifyContent: 'center' },
    ring: {
        padding: sizes.border,
        borderWidth: sizes.border,
        borderColor: 'transparent',
        borderRadius: radii.round,
    },
    selectedRing: { borderColor: colors.text },
});
