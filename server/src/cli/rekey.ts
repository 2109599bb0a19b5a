import { keysOf } from '#server/keyring.ts';
import { OperatorError } from '#server/operator-error.ts';
import { changeSecret } from '#server/ops/rekey.ts';
import { findSecret } from '#server/secret.ts';
import { requireTown, withDatabase } from './database.ts';
import { ENV_FILE, loadTownSettings } from './env-file.ts';
import { lockTown } from './lock.ts';

export async function rekey({ lost }: { lost?: boolean }) {
  const settings = loadTownSettings();
  const { SECRET, OLD_SECRET, DATA_DIR } = settings;
  if (!SECRET) throw new OperatorError(`Set SECRET to the new secret, in ${ENV_FILE}.`);
  await requireTown(settings);
  using _lock = lockTown(settings);

  await withDatabase(settings, async (db) => {
    if (await keysOf(db.read, SECRET)) {
      throw new OperatorError("SECRET is the town's secret already. Nothing was changed.");
    }
    const old = await keysOf(db.read, findSecret({ SECRET: OLD_SECRET, DATA_DIR }));
    if (!old && !lost) {
      throw new OperatorError(
        'Set OLD_SECRET to the secret with which this release last served the town, or add --lost. Nothing was changed.',
      );
    }
    const { liftedSuspensions } = await changeSecret(db, SECRET, old);
    console.log('The town has its new secret, and everyone is signed out.');
    console.log(
      liftedSuspensions > 0
        ? `Suspended addresses that can register again, as their accounts are deleted: ${liftedSuspensions}. The other suspensions hold.`
        : 'Every suspension holds.',
    );
  });
}
