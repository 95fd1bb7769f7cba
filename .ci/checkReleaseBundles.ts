/** Fails unless the export in the given directory has both phone bundles, free of dev code. */
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench)\/|\/testing\/|\.test\.tsx?$/;

const checkBundle = (exportDirectory: string, platform: string): void => {
    const [bundlePath] = globSync(`${exportDirectory}/_expo/static/js/${platform}/*.hbc`);
    assert(bundlePath, `${exportDirectory} has no Hermes bundle for ${platform}`);

    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
        sources: string[];
    };
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    assert(projectSources.includes('/index.ts'), `${bundlePath} lacks the production entry`);
    assert.deepEqual(
        projectSources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
    );

    const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform}: ${sources.length} modules, ${megabytes} MB, no development code`);
};

for (const platform of ['ios', 'android']) checkBundle(process.argv[2], platform);
