import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** A member's key: a number, the name of a column that holds one, or any SQL that gives one. */
type Member = number | string | Expression<number | null>;

const keyOf = (member: Member) => (typeof member === 'string' ? sql.ref(member) : member);

/** The one condition for whether `other` exists for `viewer`: not deleted, suspended or blocked. */
export function reachable(viewer: Member, other: Member): RawBuilder<SqlBool> {
  const [me, them] = [keyOf(viewer), keyOf(other)];
  return sql<SqlBool>`(
    exists (select 1 from members gate where gate.key = ${them} and gate."suspendedAt" is null)
    and not exists (select 1 from blocks gate where gate."blockerKey" = ${me} and gate."blockedKey" = ${them})
    and not exists (select 1 from blocks gate where gate."blockerKey" = ${them} and gate."blockedKey" = ${me})
  )`;
}
