/** Says on `user:{id}` that something changed, so that the app asks for it through the gate. */
export interface Hint {
  kind: 'me' | 'crossing' | 'person' | 'request' | 'moment' | 'free' | 'thread' | 'notification';
  id?: string;
}
