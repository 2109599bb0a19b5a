const light = {
  paper: '#FBF7F1',
  card: '#FFFFFF',
  /** A well in the paper: tracks, placeholders, pressed rows. */
  sunken: '#F2ECE1',
  line: '#E8E0D2',
  /** The edge of a control, at 3:1 against paper and card. */
  outline: '#8C8678',
  ink: '#1F2430',
  muted: '#5A6070',
  teal: '#0B7268',
  onTeal: '#FFFFFF',
  tealSoft: '#E0F0EC',
  marigold: '#F2A33A',
  onMarigold: '#1F2430',
  marigoldSoft: '#FDEBCF',
  /** Marigold that is dark enough to be read as text. */
  amber: '#874A00',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FBE6E3',
  scrim: 'rgba(31, 36, 48, 0.45)',
  land: '#F5EFE4',
  water: '#C6E0E4',
  park: '#DCE9CF',
  street: '#FFFFFF',
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  paper: '#14171E',
  card: '#1E222C',
  sunken: '#282D39',
  line: '#2F3542',
  outline: '#747B8C',
  ink: '#F4EFE6',
  muted: '#A9AEBB',
  teal: '#5CCFC0',
  onTeal: '#06221F',
  tealSoft: '#163835',
  marigold: '#F5B255',
  onMarigold: '#1F2430',
  marigoldSoft: '#3A2D17',
  amber: '#F7C27A',
  danger: '#FF9A8F',
  onDanger: '#2B0906',
  dangerSoft: '#41211F',
  scrim: 'rgba(0, 0, 0, 0.62)',
  land: '#181C24',
  water: '#15303B',
  park: '#1A2C25',
  street: '#303645',
};

export const palettes = { light, dark };

/** A soft ground and the colour that reads on it. */
export const tones = {
  neutral: { ground: 'sunken', figure: 'muted' },
  teal: { ground: 'tealSoft', figure: 'teal' },
  marigold: { ground: 'marigoldSoft', figure: 'amber' },
  danger: { ground: 'dangerSoft', figure: 'danger' },
} satisfies Record<string, { ground: Color; figure: Color }>;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { small: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  target: 44,
  control: 52,
  icon: 20,
  /** The widest that a column of text or rows grows. */
  column: 680,
  narrowColumn: 480,
  /** From this window width on, a side rail replaces the bottom tabs. */
  wide: 900,
  rail: 232,
} as const;

export const shadow = {
  floating: '0 2px 4px rgba(20, 23, 30, 0.08), 0 8px 24px rgba(20, 23, 30, 0.14)',
} as const;
