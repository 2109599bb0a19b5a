export const HINT_KINDS = [
  'me',
  'crossing',
  'person',
  'request',
  'moment',
  'free',
  'thread',
  'notification',
] as const;

/** Says on `user:{id}` that something changed, so that the app asks for it through the gate. */
export interface Hint {
  kind: (typeof HINT_KINDS)[number];
  id?: string;
}
