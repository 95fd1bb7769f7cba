import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Swatch from '@/components/palettes/Swatch';

type SwatchGroupProps = {
    /** Names the group for screen readers. */
    label: string;
    swatches: readonly string[];
    selectedColor: string | null;
    onSelect: (color: string) => void;
    canWrap?: boolean;
};

const SwatchGroup = ({
    label,
    swatches,
    selectedColor,
    onSelect,
    canWrap = false,
}: SwatchGroupProps): ReactElement => (
    <View role="radiogroup" aria-label={label} style={[styles.group, canWrap && styles.wrapped]}>
        {[...new Set(swatches)].map((color) => (
            <Swatch
                key={color}
                color={color}
                isSelected={color === selectedColor}
                onSelect={onSelect}
            />
        ))}
    </View>
);

export default SwatchGroup;

const styles = StyleSheet.create({
    group: { flexDirection: 'row' },
    wrapped: { flexWrap: 'wrap' },
});
