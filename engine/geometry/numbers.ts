/** Limits `value` to the range from `min` to `max`. NaN becomes `min`. */
export const clampNumber = (value: number, min: number, max: number): number => {
    'worklet';
    return value > min ? (value < max ? value : max) : min;
};

/** Rounds `value` to `decimals` decimal digits, and never returns negative zero. */
export const roundNumber = (value: number, decimals: number): number => {
    const scale = 10 ** decimals;
    return Math.round(value * scale) / scale + 0;
};

export const roundNumbers = (values: readonly number[], decimals: number): number[] => {
    const scale = 10 ** decimals;
    const rounded = values.slice();
    for (let index = 0; index < rounded.length; index++) {
        rounded[index] = Math.round(rounded[index] * scale) / scale;
    }
    return rounded;
};
