/** In radians. */
export const QUARTER_TURN = Math.PI / 2;

export const toRadians = (degrees: number): number => {
    'worklet';
    return (degrees * Math.PI) / 180;
};
