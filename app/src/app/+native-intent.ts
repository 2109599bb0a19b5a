import { sharePath } from '#core/moments/nearby.ts';

/** A Moment's share page belongs to the server. In the app, its link opens the Moment itself. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.replace(sharePath(''), '/moments/');
