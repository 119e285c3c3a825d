import { maxTermLength } from '@grocery/core/shopper/fields';
import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartWatching } from '../data/push/start-watching';
import { useWatchedItem } from '../data/shopper/hooks';
import { refusalText } from '../i18n/refusal-text';
import { Button } from '../ui/Button';
import { useToast } from '../ui/Toast';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'small' | 'style'> {
  term: string;
  /** Says "Watch 'coffee'" in place of "Watch this". */
  named?: boolean;
}

/** Starts watching a term. Once it is watched, it says so and opens the term's matches. */
export function WatchButton({ term: text, named, kind = 'tinted', ...look }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const startWatching = useStartWatching();
  const term = firstWords(text);
  const item = useWatchedItem(term);

  if (item) {
    const open = () => navigation.navigate('WatchedMatches', { watchedItemId: item.id });
    const label = named ? t('watched.watchingTerm', { term }) : t('watched.watching');
    return <Button {...look} kind="done" glyph={Check} label={label} onPress={open} />;
  }
  const watch = () => {
    const refusal = startWatching(term);
    toast({ text: refusal ? refusalText(t, refusal) : t('watched.added', { term }) });
  };
  const label = named ? t('watched.watchTerm', { term }) : t('watched.watchThis');
  return <Button {...look} kind={kind} glyph={BellPlus} label={label} onPress={watch} />;
}

/** A query or a product's name can be longer than a term may be. Half a word would match nothing. */
function firstWords(text: string): string {
  const whole = text.trim();
  if (whole.length <= maxTermLength) return whole;
  const end = whole.lastIndexOf(' ', maxTermLength);
  return whole.slice(0, end > 0 ? end : maxTermLength);
}
