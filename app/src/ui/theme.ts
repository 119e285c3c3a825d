import type { Category } from '@grocery/core/catalog/category';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

const light = {
  ground: '#FFFFFF',
  panel: '#EFF2F8',
  line: '#DCE1EC',
  outline: '#7A859C',
  text: '#10172A',
  detail: '#515C73',
  header: '#0B41CD',
  onHeader: '#FFFFFF',
  action: '#0B41CD',
  onAction: '#FFFFFF',
  actionTint: '#E4EBFF',
  saving: '#FFD21E',
  onSaving: '#10172A',
  good: '#0A6B3A',
  goodTint: '#DFF4E7',
  danger: '#B3201A',
  dangerTint: '#FDE7E5',
  bar: '#10172A',
  onBar: '#C4CCDD',
  /** Behind retailers' pictures and logos, which are made for paper. */
  paper: '#FFFFFF',
  /** Drawn on a flyer's page, which is as bright in the dark. */
  tick: '#0A6B3A',
  scrim: 'rgba(6, 9, 17, 0.6)',
};

export type Colours = typeof light;
export type Colour = keyof Colours;

const dark: Colours = {
  ...light,
  ground: '#0C111D',
  panel: '#192134',
  line: '#29334B',
  text: '#F1F4FA',
  detail: '#A7B1C6',
  header: '#132F86',
  action: '#8FB0FF',
  onAction: '#0C111D',
  actionTint: '#1A2850',
  good: '#6FD79B',
  goodTint: '#11301F',
  danger: '#FF9A90',
  dangerTint: '#3C1614',
  bar: '#060911',
};

function subscribeToColourScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getColours(): Colours {
  return Appearance.getColorScheme() === 'dark' ? dark : light;
}

/** react-native-web's `useColorScheme` misses a change between a render and its effects. */
export function useColours(): Colours {
  return useSyncExternalStore(subscribeToColourScheme, getColours);
}

export const tones = {
  plain: { fill: 'panel', ink: 'detail' },
  info: { fill: 'actionTint', ink: 'action' },
  saving: { fill: 'saving', ink: 'onSaving' },
  good: { fill: 'goodTint', ink: 'good' },
  danger: { fill: 'dangerTint', ink: 'danger' },
} satisfies Record<string, { fill: Colour; ink: Colour }>;

export type Tone = keyof typeof tones;

/** Each carries white text. */
export const aisleColours: Record<Category, string> = {
  fruit: '#C2410C',
  vegetables: '#1F7A32',
  dairy: '#0A6FB0',
  meat: '#B91C3C',
  bakery: '#96600A',
  coffee: '#6B4226',
  drinks: '#0B7480',
  household: '#6B3FC4',
  drugstore: '#B5257F',
  pets: '#5F6B14',
  pantry: '#A14A24',
  frozen: '#3D5FD0',
  fish: '#14587A',
  snacks: '#8E2FA8',
  baby: '#0F7660',
  other: '#566078',
};

/** The steps of the Nutri-Score. */
export const gradeColours = {
  a: { fill: '#037A3E', ink: 'onHeader' },
  b: { fill: '#85BB2F', ink: 'onSaving' },
  c: { fill: '#FECB02', ink: 'onSaving' },
  d: { fill: '#EE8100', ink: 'onSaving' },
  e: { fill: '#CF330C', ink: 'onHeader' },
} satisfies Record<string, { fill: string; ink: Colour }>;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 6, m: 12, l: 20, pill: 999 } as const;
export const fonts = { regular: 'FiraSans-Regular', strong: 'FiraSans-SemiBold' } as const;

/** The default limit of the system font scale: WCAG's 200%. iOS would scale by up to 357%. */
export const maxFontScale = 2;

/** The least size of anything that can be tapped. */
export const target = 44;

/** Keeps content to a readable column in a wide window. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
