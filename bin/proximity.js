#!/usr/bin/env node
import { launch } from './launch.js';

await launch('server/src/cli/main.ts', process.argv.slice(2), { devPackages: false });
