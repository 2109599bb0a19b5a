// Runs one of the project's scripts: `node bin/run.js scripts/test/main.ts lint`.
import { launch } from './launch.js';

const [script = '', ...args] = process.argv.slice(2);
await launch(script, args, { devPackages: true });
