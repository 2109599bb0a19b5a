import type { Feature } from '#server/feature.ts';
import { exportMoments } from './export.ts';
import { meetupsJob } from './meetups.ts';
import { handlers } from './routes.ts';
import { eraseFromMoments } from './safety.ts';
import { mountSharePage } from './share/routes.ts';
import { lifecycleJob } from './steps.ts';

export const moments: Feature = {
  handlers,
  jobs: [lifecycleJob, meetupsJob],
  mount: mountSharePage,
  exportData: exportMoments,
  erase: eraseFromMoments,
};
