import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChoiceList, Sheet } from '../../../components/shared';
import { usePhoneLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import {
  chooseLanguage,
  FOLLOW_PHONE,
  useLanguageStore,
  type LanguageChoice,
} from '../../../stores/language';

export function LanguageSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneLanguage = usePhoneLanguage();
  const choice = useLanguageStore((state) => state.choice);

  return (
    <Sheet title={t('auth.language.title')}>
      <ChoiceList<LanguageChoice>
        label={t('auth.language.title')}
        options={[
          ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
          {
            value: FOLLOW_PHONE,
            label: t('auth.language.followPhone'),
            description: LANGUAGE_NAMES[phoneLanguage],
          },
        ]}
        value={choice}
        onChange={(newChoice) => {
          chooseLanguage(newChoice);
          navigation.goBack();
        }}
      />
    </Sheet>
  );
}
