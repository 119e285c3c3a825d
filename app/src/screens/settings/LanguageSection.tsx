import { useTranslation } from 'react-i18next';
import { useChangeProfile } from '../../data/shopper/hooks';
import { type Language, languageOf, languages, shownLocale } from '../../i18n/locale';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** Each in its own language, so that she finds hers from any other. */
const names: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export function LanguageSection() {
  const { t, i18n } = useTranslation();
  const changeProfile = useChangeProfile();
  return (
    <Section title={t('settings.language')}>
      <Row wrap role="radiogroup" aria-label={t('settings.language')}>
        {languages.map((language) => (
          <Chip
            key={language}
            label={names[language]}
            chosen={languageOf(i18n.language) === language}
            onPress={() => changeProfile({ locale: shownLocale(language) })}
          />
        ))}
      </Row>
    </Section>
  );
}
