import { v4 } from 'uuid';

/** Returns a seeded replacement for `Math.random`: a Weyl sequence through a 32-bit mixer. */
export const createRandom = (seed: number): (() => number) => {
    let state = seed;
    return () => {
        state = (state + 0x9e3779b9) | 0;
        const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
        const value = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
        return ((value ^ (value >>> 15)) >>> 0) / 2 ** 32;
    };
};

export const createIdGenerator = (seed: number): (() => string) => {
    const random = createRandom(seed);
    return () =>
        v4({
            random: new Uint8Array(
                Uint32Array.from({ length: 4 }, () => random() * 2 ** 32).buffer,
            ),
        });
};
