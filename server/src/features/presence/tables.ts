export interface PresenceTables {
  /** A member's pings in one ten-minute slot, packed. `round` is that of the last to arrive. */
  tracks: { slot: number; memberKey: number; round: number; pings: Uint8Array };
  /** One row. Arriving pings join the `current` round, and each crossing run ends one. */
  pingRounds: { key: 1; current: number; examined: number; examinedAt: number };
  /** The snapped position of each Open member's latest ping. */
  dots: { memberKey: number; gridRow: number; lat: number; lng: number; seenAt: number };
  /** The 5 km squares in which a member has looked at dots. `day` counts from 1970. */
  mapSquares: { day: number; memberKey: number; square: number };
}
