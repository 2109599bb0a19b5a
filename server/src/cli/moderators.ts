import {
  addModerator,
  listModerators,
  removeModerator,
} from '#server/features/moderation/moderators.ts';
import { withDatabase } from './database.ts';
import { loadTownSettings } from './env-file.ts';

export async function add(address: string) {
  console.log(await withDatabase(loadTownSettings(), (db) => addModerator(db, address)));
}

export async function remove(address: string) {
  console.log(await withDatabase(loadTownSettings(), (db) => removeModerator(db, address)));
}

export async function list() {
  const addresses = await withDatabase(loadTownSettings(), listModerators);
  if (addresses.length > 0) console.log(addresses.join('\n'));
  else console.error('There is none. Add one with "proximity moderator add".');
}
