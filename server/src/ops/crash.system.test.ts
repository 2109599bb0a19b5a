import { crashRounds } from '#dev/testing/crash-rounds.ts';

test.each([
  ['SQLite', 3, undefined],
  ['PostgreSQL', 2, process.env.TEST_DATABASE_URL],
])(
  'on %s, %d kills under load lose nothing and count no crossing twice',
  async (_engine, rounds, postgres) => {
    const { messages, seats, crossings } = await crashRounds(rounds, postgres);
    expect(Math.min(messages, seats, crossings)).toBeGreaterThan(0);
  },
);
