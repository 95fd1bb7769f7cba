import assert from 'node:assert';
import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

/** Both are relative to the repository root, which must be the working directory. */
export const SERVER_DIRECTORY = 'server';
const DEPLOYMENT_PAGE_PATH = 'docs/deployment.md';

export type Environment = Record<string, string>;

/**
 * Returns the command of the deployment page that starts with `prefix`, so that a wrong page fails
 * the tests. `replacements` maps the page's example values to the actual ones.
 */
export const readDocumentedCommand = (
    prefix: string,
    replacements: Record<string, string> = {},
) => {
    let command = readFileSync(DEPLOYMENT_PAGE_PATH, 'utf8')
        .split(/[`\n]/)
        .find((text) => text.startsWith(prefix));
    assert(command, `${DEPLOYMENT_PAGE_PATH} has no command that starts with "${prefix}"`);
    for (const [exampleValue, actualValue] of Object.entries(replacements)) {
        assert(command.includes(exampleValue), `"${command}" does not contain "${exampleValue}"`);
        command = command.replace(exampleValue, actualValue);
    }
    return command;
};

/** Runs a shell command in the server's directory. Rejects when its exit code is not 0. */
export const runCommand = (command: string, environment: Environment) =>
    promisify(exec)(command, { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } });
