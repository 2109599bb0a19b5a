// npm leaves package-lock.json out of every package, and an install from git needs it to build the
// web app. npm runs this file whenever it changes node_modules.
import { copyFileSync } from 'node:fs';

copyFileSync('package-lock.json', 'deploy/build-lock.json');
