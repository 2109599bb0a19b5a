/** Where the web export holds MapLibre's worker, which a bundler cannot inline. */
export const MAP_WORKER_PATH = '/maplibre-worker.js';
