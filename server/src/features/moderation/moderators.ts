import type { Database } from '#server/db/database.ts';
import { isEmail, parseAddress } from '#server/features/auth/address.ts';
import { OperatorError } from '#server/operator-error.ts';

function addressOf(typed: string) {
  const address = parseAddress(typed);
  if (address) return address;
  throw new OperatorError(
    `${typed} is neither an e-mail address nor a phone number with its + code.`,
  );
}

/** Gives the line to show the operator, as `removeModerator` does. */
export async function addModerator(db: Database, typed: string) {
  const address = addressOf(typed);
  await db.write((sql) =>
    sql
      .insertInto('moderators')
      .values({ address })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  const mail = isEmail(address) ? '' : ' Only e-mail addresses are told of new reports.';
  return `${address} is a moderator, and finds the console in Settings once signed in.${mail}`;
}

export async function removeModerator(db: Database, typed: string) {
  const address = addressOf(typed);
  const removed = await db.write((sql) =>
    sql
      .deleteFrom('moderators')
      .where('address', '=', address)
      .returning('address')
      .executeTakeFirst(),
  );
  if (!removed) throw new OperatorError(`${address} is not a moderator.`);
  return `${address} is no longer a moderator.`;
}

export async function listModerators(db: Database) {
  const rows = await db.read
    .selectFrom('moderators')
    .select('address')
    .orderBy('address')
    .execute();
  return rows.map(({ address }) => address);
}
