import { readFileSync } from 'node:fs';
import { parse } from 'node:path';

import { findWorkletErrors } from '@/scripts/workletCheck/findWorkletErrors';
import {
    createProgram,
    PROJECT_DIRECTORY,
    readProjectConfig,
} from '@/scripts/workletCheck/testing/program';

const TEST_FILE_PATH = /\/(scripts|e2e|testing)\/|\.test\.tsx?$/;

/** Returns the files that can define a worklet, or pass a function where one is expected. */
const readWorkletSources = () => {
    const sources = readProjectConfig()
        .fileNames.filter(
            (fileName) => !TEST_FILE_PATH.test(fileName.slice(PROJECT_DIRECTORY.length)),
        )
        .map((fileName) => [fileName, readFileSync(fileName, 'utf8')] as const);
    const consumerNames = sources
        .filter(([, text]) => text.includes('Worklet<'))
        .map(([fileName]) => parse(fileName).name);
    const keywords = ['worklet', 'reanimated', 'gesture-handler', ...consumerNames];
    return new Map(sources.filter(([, text]) => keywords.some((word) => text.includes(word))));
};

test('every worklet of the app can run on the UI runtime', () => {
    const sources = readWorkletSources();
    const program = createProgram(sources);

    const errors = [...sources.keys()].flatMap((fileName) =>
        findWorkletErrors(program.getTypeChecker(), program.getSourceFile(fileName)!),
    );

    expect(sources.size).toBeGreaterThan(0);
    expect(errors).toEqual([]);
});
