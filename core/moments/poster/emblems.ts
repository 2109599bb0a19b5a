import type { Activity } from '../activities.ts';
import {
  box,
  disc,
  INK,
  line,
  MARIGOLD,
  MINT,
  rounded,
  RUST,
  solid,
  TEAL,
  WHITE,
  type Shape,
} from './shapes.ts';

/** Each stands on the origin, and is at most 120 wide and high. */
export const EMBLEMS: Record<Activity, Shape[]> = {
  coffee: [
    line(WHITE, 8, disc(41, -45, 13)),
    solid(WHITE, 'M-42-68h80v22a40 38 0 0 1-80 0z'),
    solid(TEAL, box(-42, -59, 80, 9)),
    solid(RUST, 'M-56-10h108q-4 10-16 10h-76q-12 0-16-10z'),
    line(INK, 4, 'M-20-79q-7-8 0-15t0-15M-2-79q-7-9 0-18t0-18M16-79q-7-8 0-15t0-15'),
  ],
  lunch: [
    line(INK, 4, 'M14-60l30-52M24-58l35-44'),
    solid(TEAL, disc(-27, -54, 20)),
    solid(MINT, disc(0, -60, 23)),
    solid(RUST, disc(29, -53, 15), box(-20, -7, 40, 7)),
    solid(WHITE, 'M-55-50h110a55 45 0 0 1-110 0z'),
    line(TEAL, 4, 'M-30-32q7.5-8 15 0t15 0t15 0t15 0'),
  ],
  brunch: [
    rounded(RUST, 4, 'M-40-4v-60a17 17 0 0 1 6-33h68a17 17 0 0 1 6 33v60z'),
    solid(WHITE, disc(-4, -56, 27), disc(10, -40, 23), disc(-12, -36, 18)),
    solid(MARIGOLD, disc(-1, -47, 13)),
    solid(TEAL, disc(19, -33, 2), disc(12, -27, 2), disc(-17, -66, 2)),
  ],
  drinks: [
    line(WHITE, 8, 'M24-66h13q10 0 10 10v22q0 10-10 10h-13'),
    rounded(RUST, 6, box(-33, -82, 54, 76)),
    line(MARIGOLD, 5, 'M-22-52v36M-6-58v42M10-58v42'),
    solid(WHITE, disc(-30, -87, 14), disc(-7, -94, 18), disc(17, -87, 14), disc(-22, -73, 9)),
  ],
  happy_hour: [
    solid(RUST, disc(42, -98, 17)),
    rounded(WHITE, 3, 'M-46-98h92L0-47zM0-47v44h-22h44H0'),
    solid(TEAL, 'M-32-90h64L0-55z'),
    line(INK, 3, 'M3-69l-30-46'),
    solid(MARIGOLD, disc(-3, -78, 6)),
  ],
  walk: [
    solid(WHITE, 'M-2 0h12q-6 14 44 36h-66q28-20 10-36z', disc(32, -56, 24)),
    solid(TEAL, disc(-26, -90, 25), disc(-40, -62, 22), disc(-12, -62, 22)),
    line(INK, 5, 'M-26-2v-78m0 36l14-14m-14 4l-12-12M32-2v-54m0 16l9-9'),
    solid(RUST, disc(-15, -94, 4), disc(-50, -58, 4), disc(-2, -68, 4)),
  ],
  sport: [
    solid(RUST, disc(0, -56, 46)),
    line(WHITE, 3.5, 'M0-100v88M-44-56h88M-31-87q26 31 0 62M31-87q-26 31 0 62'),
    line(INK, 4, 'M-32-6l-12-7M32-6l12-7'),
  ],
  culture: [
    solid(TEAL, box(-40, -76, 80, 62)),
    rounded(WHITE, 2, 'M-52-76L0-110l52 34z' + box(-48, -16, 96, 6)),
    solid(WHITE, ...[-44, -19, 6, 31].map((x) => box(x, -76, 13, 60))),
    solid(RUST, disc(0, -89, 7), box(-58, -9, 116, 9)),
  ],
  dinner: [
    solid(WHITE, 'M-50-12a50 52 0 0 1 100 0z', disc(0, -68, 7)),
    line(MINT, 5, 'M-35-25q5-20 23-26'),
    rounded(RUST, 3, 'M-57-10h114l-10 7h-94z'),
    line(INK, 4, 'M-28-72q-7-8 0-15t0-15M0-86q-7-8 0-15t0-15M28-72q-7-8 0-15t0-15'),
  ],
  games: [
    rounded(TEAL, 9, 'M18-100l37 22l-22 37l-37-22z'),
    solid(WHITE, disc(21, -88, 5), disc(25.5, -70.5, 5), disc(30, -53, 5)),
    rounded(WHITE, 9, box(-46, -54, 45, 45)),
    solid(INK, disc(-38, -46, 5), disc(-9, -46, 5), disc(-38, -17, 5), disc(-9, -17, 5)),
    solid(RUST, disc(-23.5, -31.5, 5)),
  ],
  coworking: [
    rounded(INK, 6, box(-43, -76, 86, 62)),
    solid(WHITE, box(-43, -76, 86, 60), 'M-60-10h120q0 10-12 10h-96q-12 0-12-10z'),
    line(TEAL, 5, 'M-30-60h26M-30-46h18M-30-32h24'),
    solid(RUST, disc(20, -46, 14)),
  ],
};
