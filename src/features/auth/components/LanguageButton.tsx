import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/shared';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../../theme';

export function LanguageButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = LANGUAGE_NAMES[useLanguage()];

  return (
    <Touchable
      aria-label={t('auth.language.change', { name })}
      onPress={() => navigation.navigate('Language')}
      style={styles.button}
    >
      <Icon name="translate" size={18} color="onHeader" />
      <Text variant="label" color="onHeader">
        {name}
      </Text>
      <Icon name="chevron-down" size={18} color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
