import type { Dictionary } from './dictionary';

export function sellsFruitByVolume({ vocabulary: { region } }: Dictionary): boolean {
  return region === 'US' || region === 'CA';
}
