import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { expo } from './expo.ts';

const UNWANTED = /^(dev|server|bench|e2e|node_modules\/zod)\/|^app\/.*\.(web|test)\.tsx?$/;

/** Exports the iOS and Android release bundles, and reads from their source maps what went in. */
export function checkBundles(folder: string) {
  // Hermes has no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo(
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    folder,
    ...bytecode,
  );

  for (const platform of ['ios', 'android']) {
    const sources = globSync(`${folder}/_expo/static/js/${platform}/*.map`)
      .flatMap((map) => (JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] }).sources)
      .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
    assert.ok(
      sources.includes('app/src/platform/location.ts'),
      `The ${platform} bundle lacks the app`,
    );
    assert.deepEqual(
      sources.filter((source) => UNWANTED.test(source)),
      [],
    );
  }
}
