// Checks the phone builds as far as that can be done with no platform SDK.
import { join } from 'node:path';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { checkBundles } from './bundles.ts';
import { checkProjects } from './projects.ts';

await using scratch = await scratchFolder();
checkProjects(join(scratch.path, 'projects'));
checkBundles(join(scratch.path, 'bundles'));
console.log('Both phone builds ask for the intended permissions and hold nothing from dev/.');
