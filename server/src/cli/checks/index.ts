import { https, mail, push, sms } from './services.ts';
import { port, settingsFile, webApp } from './setup.ts';
import { backups, database, disk, photos } from './storage.ts';

/** The one list behind `doctor` and `serve`. The web app comes last, since it may need building. */
export const CHECKS = [
  settingsFile,
  mail,
  sms,
  push,
  https,
  database,
  disk,
  photos,
  backups,
  port,
  webApp,
];
