import { sql, type Expression } from 'kysely';

type Member = Expression<number>;

/** The condition that a row of either table of crossings is that of two members. */
export const isPair = (table: string, one: Member, other: Member) => sql<boolean>`(
  ${sql.ref(`${table}.memberA`)} = case when ${one} < ${other} then ${one} else ${other} end
  and ${sql.ref(`${table}.memberB`)} = case when ${one} < ${other} then ${other} else ${one} end
)`;

/** How many times two members have crossed. */
export const crossingCount = (one: Member, other: Member) => sql<number>`(
  coalesce((select count from crossings where ${isPair('crossings', one, other)}), 0)
  + coalesce((select count from "recentCrossings" where ${isPair('recentCrossings', one, other)}), 0)
)`;
