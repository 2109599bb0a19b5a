import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { expo } from './expo.ts';

const UNWANTED = /^(dev|server|bench|e2e|node_modules\/zod)\/|^app\/.*\.(web|test)\.tsx?$/;

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

/** There is none for Linux on Arm. */
const HERMES_COMPILERS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Shows that the phones' engine takes the code. Expo would also optimise it, which is slow. */
function compile(bundle: string) {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return;
  const words = ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle];
  execFileSync(`node_modules/hermes-compiler/hermesc/${compiler}`, words);
}

/** Exports the iOS and Android release bundles, and reads from their source maps what went in. */
export function checkBundles(folder: string) {
  const plainly = ['--no-bytecode', '--no-minify', '--source-maps'];
  // Each further worker would load and warm a Babel of its own.
  expo(
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--max-workers=1',
    '--output-dir',
    folder,
    ...plainly,
  );

  for (const platform of ['ios', 'android']) {
    const bundles = globSync(`${folder}/_expo/static/js/${platform}/*.js`);
    const sources = bundles
      .map((bundle) => JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as SourceMap)
      .flatMap(({ sections }) => sections.flatMap(({ map }) => map.sources))
      .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
    assert.ok(
      sources.includes('app/src/platform/location.ts'),
      `The ${platform} bundle lacks the app`,
    );
    assert.deepEqual(
      sources.filter((source) => UNWANTED.test(source)),
      [],
    );
    bundles.forEach(compile);
  }
}
