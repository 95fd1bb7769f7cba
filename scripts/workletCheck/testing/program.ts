import { resolve } from 'node:path';
import ts from 'typescript';

export const PROJECT_DIRECTORY = resolve(__dirname, '../../..');

export const readProjectConfig = (): ts.ParsedCommandLine => {
    const { config } = ts.readConfigFile(`${PROJECT_DIRECTORY}/tsconfig.json`, ts.sys.readFile);
    return ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY);
};

/** Compiles `sources`, which maps file names to their text, and the files that they import. */
export const createProgram = (sources: ReadonlyMap<string, string>): ts.Program => {
    const options = { ...readProjectConfig().options, types: [] };
    const host = ts.createCompilerHost(options);
    host.readFile = (fileName) => sources.get(fileName) ?? ts.sys.readFile(fileName);
    host.fileExists = (fileName) => sources.has(fileName) || ts.sys.fileExists(fileName);
    return ts.createProgram([...sources.keys()], options, host);
};
