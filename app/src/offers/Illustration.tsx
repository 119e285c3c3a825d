import { Image } from 'expo-image';
import { illustrations } from '../../assets/drawn/illustrations';
import { categoryIcons } from './category-icons';

/** A Fluent Emoji picture that the lexicon names. */
export function Illustration({ icon, size }: { icon: string | null; size: number }) {
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={illustrations[icon ?? categoryIcons.other]}
      cachePolicy="memory-disk"
      style={{ width: size, height: size }}
    />
  );
}
