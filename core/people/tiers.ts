import { ABOUT, FIELD_NAMES, type About } from '../profile/about.ts';

const TIERS = [0, 1, 3, 5] as const;
type Tier = (typeof TIERS)[number];

/** What ties a viewer to another member whom they can reach. */
export interface Relationship {
  /** A Connection, or the viewer themselves. */
  connected: boolean;
  /** 0 while the other is Invisible. */
  crossings: number;
  /** The other shows a dot on the map. */
  onMap: boolean;
  /** Both are accepted in one Moment. */
  sameMoment: boolean;
  /** The other asked to join the viewer's Moment, or invited the viewer to meet now. */
  approached: boolean;
}

export interface VisibleFields {
  tier: Tier;
  about: (keyof About)[];
  photos: 'blurred' | 'first' | 'all';
  exactAge: boolean;
}

const tierFor = (crossings: number): Tier => TIERS.findLast((at) => crossings >= at) ?? 0;

/** The next tier that crossings alone can earn. */
export const nextTier = (crossings: number) => TIERS.find((at) => at > crossings);

/** The one rule for what a viewer sees of another member. `null`: not even that they exist. */
export function visibleFields(tie: Relationship): VisibleFields | null {
  if (tie.connected) return { tier: 5, about: FIELD_NAMES, photos: 'all', exactAge: true };
  const tier = tierFor(tie.approached ? Math.max(tie.crossings, 3) : tie.crossings);
  if (tier === 0 && !tie.onMap && !tie.sameMoment) return null;
  const named = tie.sameMoment || tier >= ABOUT.firstName.tier;
  return {
    tier,
    about: FIELD_NAMES.filter((field) =>
      field === 'firstName' ? named : tier >= ABOUT[field].tier,
    ),
    photos: named ? 'first' : 'blurred',
    exactAge: false,
  };
}
