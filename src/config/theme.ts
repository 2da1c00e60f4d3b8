import type { Level } from './model.ts';

interface LevelColors {
  /** The level's shape, on a map or beside its word, and the edge that sets it off from the ground. */
  mark: string;
  edge: string;
  /** A block that carries text, and that text. */
  fill: string;
  onFill: string;
}

export interface Palette {
  ground: string;
  surface: string;
  ink: string;
  muted: string;
  line: string;
  accent: string;
  onAccent: string;
  tint: string;
  sea: string;
  land: string;
  shore: string;
  level: Record<Level, LevelColors>;
}

const light: Palette = {
  ground: '#F4F8FA',
  surface: '#FFFFFF',
  ink: '#10242E',
  muted: '#4A5F6A',
  line: '#D3DFE5',
  accent: '#0B4F6C',
  onAccent: '#FFFFFF',
  tint: '#E0EDF3',
  sea: '#DCEDF5',
  land: '#FBF8F0',
  shore: '#A9BFCA',
  level: {
    LOW: { mark: '#2B8CBE', edge: '#11506F', fill: '#176B98', onFill: '#FFFFFF' },
    WATCH: { mark: '#F6C344', edge: '#7A5A00', fill: '#F6C344', onFill: '#261C00' },
    ELEVATED: { mark: '#6A1B4D', edge: '#3A0C29', fill: '#6A1B4D', onFill: '#FFFFFF' },
    NONE: { mark: '#D0D0D0', edge: '#666666', fill: '#D0D0D0', onFill: '#1F1F1F' },
  },
};

const dark: Palette = {
  ground: '#0B1A22',
  surface: '#142832',
  ink: '#EDF4F7',
  muted: '#A7BAC4',
  line: '#2A414D',
  accent: '#9AD4EE',
  onAccent: '#08202B',
  tint: '#1B3542',
  sea: '#0E2634',
  land: '#263A42',
  shore: '#4B6672',
  level: {
    LOW: { ...light.level.LOW, edge: '#0B1A22' },
    WATCH: { ...light.level.WATCH, edge: '#0B1A22' },
    ELEVATED: { mark: '#A02A74', edge: '#FFD0EC', fill: '#7D205B', onFill: '#FFFFFF' },
    NONE: { mark: '#D0D0D0', edge: '#0B1A22', fill: '#4A4F52', onFill: '#FFFFFF' },
  },
};

export const PALETTES = { light, dark };

export const FLAG_COLORS = {
  green: '#1E9E4A',
  yellow: '#FFD400',
  red: '#D7261E',
  white: '#FFFFFF',
  purple: '#7B2FA8',
} as const;

/** A lifebuoy's orange, for the emergency call and the one sting that always needs a doctor. */
export const RESCUE = { fill: '#FF7A29', onFill: '#1F0E00' } as const;

/** What dims a screen under a sheet. */
export const SCRIM = 'rgba(4, 14, 20, 0.55)';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { control: 12, block: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;
export const DOUBLE_TAP = { withinMs: 700, withinPx: 24 } as const;
export const PAGE_MAX_WIDTH = 640;

export const FONTS = { regular: 'Atkinson-Regular', bold: 'Atkinson-Bold' } as const;

/** `maxScale` stops text that is already large from breaking within a word when the user enlarges it. */
export const TYPE = {
  display: { size: 40, bold: true, maxScale: 1.05 },
  title: { size: 26, bold: true, maxScale: 1.15 },
  barTitle: { size: 22, bold: true, maxScale: 1.35 },
  heading: { size: 19, bold: true, maxScale: 2 },
  body: { size: 17, bold: false, maxScale: 2.5 },
  button: { size: 17, bold: true, maxScale: 1.5 },
  small: { size: 14, bold: false, maxScale: 2.5 },
  caption: { size: 12, bold: false, maxScale: 1.8 },
  tab: { size: 12, bold: true, maxScale: 1 },
} as const;

export type Variant = keyof typeof TYPE;
