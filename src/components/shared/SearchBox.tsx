import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { createThemedStyles, radius, TOUCH_TARGET_SIZE, typography, useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  inputMode?: 'search' | 'tel';
  autoFocus?: boolean;
  /** A button at the right end, shown while the box is empty. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchBox({
  placeholder,
  value,
  onChangeText,
  onSubmit,
  inputMode,
  autoFocus,
  action,
  ref,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const clearButton = (
    <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
  );

  return (
    <Searchbar
      ref={ref}
      aria-label={placeholder}
      searchAccessibilityLabel={placeholder}
      clearAccessibilityLabel={t('common.clearSearch')}
      icon={() => <Icon name="magnify" size={24} />}
      placeholder={placeholder}
      placeholderTextColor={colors.secondaryText}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      inputMode={inputMode}
      autoFocus={autoFocus}
      // The next search then replaces the last one without a tap on Clear.
      selectTextOnFocus
      autoCorrect={false}
      autoCapitalize="none"
      right={() => (value === '' ? action : clearButton)}
      style={styles.box}
      inputStyle={styles.input}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { borderRadius: radius.button, backgroundColor: colors.surface },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
