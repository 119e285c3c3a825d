import type { Place } from '@grocery/core/catalog/store';

export const timeZone = 'Europe/London';
export const storeSettings = { locale: 'en-GB', currency: 'GBP', time_zone: timeZone };

export interface SampleStore {
  name: string;
  slogan: string;
  colour: string;
  paper: string;
  /** An SVG path on a square of 100, drawn in white. */
  emblem: string;
  /** Its prices against the usual ones. */
  priceLevel: number;
  /** The share of the products that it sells. */
  range: number;
  hasCard: boolean;
  /** The day that its flyer starts, with Monday as 0. */
  flyerDay: number;
  branches: Place[];
}

const london = { lat: 51.52, lng: -0.1 };
const leeds = { lat: 53.8, lng: -1.55 };
const bristol = { lat: 51.45, lng: -2.59 };
const branches = (north: number, east: number) =>
  [london, leeds, bristol].map(({ lat, lng }) => ({ lat: lat + north, lng: lng + east }));

/** All invented. */
export const sampleStores: SampleStore[] = [
  {
    name: 'Bramblewick',
    slogan: 'Fresh from the field',
    colour: '#1F6B3A',
    paper: '#EAF4E2',
    emblem: 'M26 74Q22 28 76 24Q80 74 34 72L58 42L28 68Z',
    priceLevel: 1.04,
    range: 0.86,
    hasCard: true,
    flyerDay: 0,
    branches: branches(0.012, 0.02),
  },
  {
    name: 'Copper Cart',
    slogan: 'Small prices, full trolleys',
    colour: '#C2410C',
    paper: '#FFF1DC',
    emblem:
      'M20 26H33L36 35H80L73 60H35L27 33H20ZM35 71a6 6 0 1 0 12 0a6 6 0 1 0-12 0M60 71a6 6 0 1 0 12 0a6 6 0 1 0-12 0',
    priceLevel: 0.9,
    range: 0.74,
    hasCard: false,
    flyerDay: 3,
    branches: branches(-0.03, 0.04),
  },
  {
    name: 'Harbour Lane',
    slogan: 'The catch of the week',
    colour: '#0E5A8A',
    paper: '#E2F1FA',
    emblem: 'M48 20V60H24ZM54 32L74 60H54ZM22 66H78L68 78H32Z',
    priceLevel: 1,
    range: 0.88,
    hasCard: true,
    flyerDay: 2,
    branches: branches(0.004, -0.012),
  },
  {
    name: 'Plum & Pantry',
    slogan: 'A little bit special',
    colour: '#6B2466',
    paper: '#F7E9F4',
    emblem: 'M26 57a24 24 0 1 0 48 0a24 24 0 1 0-48 0M50 31Q52 15 70 17Q66 32 50 31',
    priceLevel: 1.14,
    range: 0.94,
    hasCard: false,
    flyerDay: 4,
    branches: branches(0.02, -0.05),
  },
  {
    name: 'Starling Saver',
    slogan: 'Stock up and save',
    colour: '#C1121F',
    paper: '#FFF6CC',
    emblem: 'M50 18L59 39L82 41L65 56L70 78L50 66L30 78L35 56L18 41L41 39Z',
    priceLevel: 0.94,
    range: 0.8,
    hasCard: false,
    flyerDay: 6,
    branches: branches(-0.05, -0.03),
  },
];
