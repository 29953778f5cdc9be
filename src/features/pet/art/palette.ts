/** Illustration colors. They are the same in both themes. */
export const PET_COLORS = {
  fur: '#F2B866',
  furShade: '#E5A24E',
  stripe: '#D88C38',
  cream: '#FFF3DC',
  innerEar: '#F3A38C',
  blush: '#F08F7A',
  nose: '#B9604F',
  mouth: '#8F3B34',
  ink: '#3A2A22',
  white: '#FFFFFF',
  scarf: '#337458',
  deepGreen: '#1D5A43',
  gold: '#E9B949',
  glow: '#FFD76A',
  heart: '#EE7F78',
  sleepMark: '#79A98D',
} as const;

export const FLOWER_COLORS = {
  stem: '#3C8A5E',
  leaf: '#47986A',
  center: '#E9B949',
  petals: ['#FFFDF6', '#F5A08C', '#C9B8F2', '#FFDF85', '#F7BDD0', '#A9CDF5', '#EE7F78'],
} as const;

export const SCENE_COLORS = { moon: '#FBF0D3', foam: '#FFFFFF' } as const;

export const INSECT_COLORS = {
  upperWing: '#EE7F78',
  lowerWing: '#F6B26B',
  body: '#5B4336',
  firefly: '#FFE9A0',
} as const;

export type DayPeriod = 'dawn' | 'day' | 'dusk' | 'night';

export interface ScenePalette {
  /** Gradient colors from the top edge to the horizon. */
  sky: [string, string, string];
  sun: string;
  cloud: string;
  /** From the farthest to the nearest. */
  hills: [string, string, string];
  tree: string;
  sea: string;
  sand: [string, string];
  parasol: string;
  parasolStripe: string;
  wood: string;
}

export const SCENE_PALETTES: Record<DayPeriod, ScenePalette> = {
  dawn: {
    sky: ['#D5D6EF', '#F9DCD3', '#FFE9BE'],
    sun: '#FFC978',
    cloud: '#FFF4EE',
    hills: ['#C6D5B8', '#A0C4A0', '#86B38D'],
    tree: '#A3BF9F',
    sea: '#A4C9D6',
    sand: ['#F8E1BB', '#F0D2A4'],
    parasol: '#E28670',
    parasolStripe: '#FFF3DC',
    wood: '#97714F',
  },
  day: {
    sky: ['#C4E4E8', '#DFEFE2', '#FAF3D8'],
    sun: '#F9D273',
    cloud: '#FFFFFF',
    hills: ['#BAD9BE', '#96C6A2', '#7FB68F'],
    tree: '#93C19F',
    sea: '#86C9D2',
    sand: ['#F6E3B4', '#EFD59C'],
    parasol: '#DF7F66',
    parasolStripe: '#FFF3DC',
    wood: '#8F6B48',
  },
  dusk: {
    sky: ['#6F6DA8', '#C487A8', '#F3AB9C'],
    sun: '#FFE2A0',
    cloud: '#F7C9BE',
    hills: ['#A695AD', '#7FA68A', '#6B9A7A'],
    tree: '#857C9C',
    sea: '#7E92B8',
    sand: ['#E5C09C', '#D7AD88'],
    parasol: '#C2605A',
    parasolStripe: '#F9DFC6',
    wood: '#73533F',
  },
  night: {
    sky: ['#16263A', '#213A4A', '#32525A'],
    sun: '#FBF0D3',
    cloud: '#3C5666',
    hills: ['#22403A', '#28503F', '#2F5C45'],
    tree: '#1F3C33',
    sea: '#27526A',
    sand: ['#948A78', '#857B6B'],
    parasol: '#965A54',
    parasolStripe: '#BDB6A6',
    wood: '#463A31',
  },
};
