import { findWorkletErrors } from '@/scripts/workletCheck/findWorkletErrors';
import { createProgram, PROJECT_DIRECTORY } from '@/scripts/workletCheck/testing/program';

const HELPERS = `
    export const addPlain = (value: number) => value + 1;
    export const addWorklet = (value: number) => { 'worklet'; return value + 1; };
    export declare const useDerivedValue: (callback: () => unknown) => void;
    export declare const useTapGesture: (config: object) => void;
    export const scheduleOnRN = (callback: unknown) => { 'worklet'; };
`;

const IMPORTS = `
    import { colord } from 'colord';
    import type { Worklet } from '@/util/worklet';
    import { addPlain, addWorklet, scheduleOnRN, useDerivedValue, useTapGesture } from './helpers';
`;

const ACCEPTED_CASES = {
    'a call of an imported worklet': `const run = () => { 'worklet'; addWorklet(1); };`,
    'ECMAScript and UI runtime globals': `
        const run = () => { 'worklet'; setTimeout(() => Math.abs(performance.now())); };`,
    'a function that the worklet defines': `
        const run = () => { 'worklet'; const getOne = () => 1; [0].map(getOne); };`,
    'a plain function that is scheduled': `const run = () => { 'worklet'; scheduleOnRN(addPlain); };`,
    'captured plain data': `
        const data = { items: [{ x: 1 }], ids: new Set('a') };
        const run = () => { 'worklet'; return data; };`,
    'a call of a value of the Worklet type': `
        const wrap = (callback?: Worklet<() => void>) => () => { 'worklet'; callback?.(); };`,
    'a module constant below the function that creates the worklet': `
        const create = () => () => { 'worklet'; return LIMIT; };
        const LIMIT = 1;`,
    'a gesture that runs on the JavaScript thread': `
        useTapGesture({ runOnJS: true, onActivate: () => addPlain(1) });`,
};

const REJECTED_CASES = [
    {
        name: 'a call of an imported plain function',
        source: `const run = () => { 'worklet'; addPlain(1); };`,
        expected: { rule: 'not-a-worklet', code: 'addPlain' },
    },
    {
        name: 'a plain function passed as a callback',
        source: `const run = () => { 'worklet'; [1].map(addPlain); };`,
        expected: { rule: 'not-a-worklet', code: 'addPlain' },
    },
    {
        name: 'a call into a package without worklets',
        source: `const run = () => { 'worklet'; colord('#FFF'); };`,
        expected: { rule: 'not-a-worklet', code: 'colord' },
    },
    {
        name: 'a plain function in the callback of a Reanimated hook',
        source: `useDerivedValue(() => addPlain(1));`,
        expected: { rule: 'not-a-worklet', code: 'addPlain' },
    },
    {
        name: 'a plain function in a gesture callback',
        source: `useTapGesture({ onActivate: () => addPlain(1) });`,
        expected: { rule: 'not-a-worklet', code: 'addPlain' },
    },
    {
        name: 'a call of a callback without the Worklet type',
        source: `const wrap = (callback: () => void) => () => { 'worklet'; callback(); };`,
        expected: { rule: 'not-a-worklet', code: 'callback' },
    },
    {
        name: 'a plain function given the Worklet type',
        source: `const callback: Worklet<(value: number) => void> = addPlain;`,
        expected: { rule: 'not-a-worklet', code: 'addPlain' },
    },
    {
        name: 'an inline function without the directive given the Worklet type',
        source: `const callbacks: { run: Worklet<() => void> } = { run: () => {} };`,
        expected: { rule: 'not-a-worklet', code: '() => {}' },
    },
    {
        name: 'a class constructor',
        source: `class Pen {} const run = () => { 'worklet'; new Pen(); };`,
        expected: { rule: 'not-a-worklet', code: 'Pen' },
    },
    {
        name: 'a polyfilled method',
        source: `const run = (values: number[]) => { 'worklet'; values.toSorted(); };`,
        expected: { rule: 'not-a-worklet', code: 'values.toSorted' },
    },
    {
        name: 'a global of the main runtime',
        source: `const run = () => { 'worklet'; structuredClone(1); };`,
        expected: { rule: 'missing-global', code: 'structuredClone' },
    },
    {
        name: 'a worklet that is defined later',
        source: `
            const run = () => { 'worklet'; runLater(); };
            function runLater() { 'worklet'; }`,
        expected: { rule: 'captured-before-definition', code: 'runLater' },
    },
    {
        name: 'an arrow worklet that calls itself',
        source: `const run = (): void => { 'worklet'; run(); };`,
        expected: { rule: 'captured-before-definition', code: 'run' },
    },
    {
        name: 'a captured constant in a default parameter',
        source: `const LIMIT = 1; const run = (limit = LIMIT) => { 'worklet'; };`,
        expected: { rule: 'captured-in-default-parameter', code: 'LIMIT' },
    },
    {
        name: 'a captured object that holds a class instance',
        source: `const entry = { time: new Date() }; const run = () => { 'worklet'; return { entry }; };`,
        expected: { rule: 'captured-non-serializable', code: 'entry' },
    },
    {
        name: 'a captured object with plain methods',
        source: `const store = { count: 1, addPlain }; const run = () => { 'worklet'; return store.count; };`,
        expected: { rule: 'captured-non-serializable', code: 'store' },
    },
];

// One program serves all cases, because loading the standard library dominates its cost.
const sources = [...Object.values(ACCEPTED_CASES), ...REJECTED_CASES.map(({ source }) => source)];
const getFileName = (source: string) => `${PROJECT_DIRECTORY}/case${sources.indexOf(source)}.ts`;
const program = createProgram(
    new Map([
        [`${PROJECT_DIRECTORY}/helpers.ts`, HELPERS],
        ...sources.map((source) => [getFileName(source), IMPORTS + source] as const),
    ]),
);

const checkSource = (source: string) =>
    findWorkletErrors(program.getTypeChecker(), program.getSourceFile(getFileName(source))!);

test.each(Object.entries(ACCEPTED_CASES))('accepts %s', (_, source) => {
    expect(checkSource(source)).toEqual([]);
});

test.each(REJECTED_CASES)('rejects $name', ({ source, expected }) => {
    expect(checkSource(source)).toMatchObject([expected]);
});
