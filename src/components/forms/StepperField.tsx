import { useTranslation } from 'react-i18next';

import { parseWholeNumber } from '../../utils/numbers';
import { IconButton } from '../shared/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  min?: number;
}

/** A whole number, typed or stepped. The value is text, so that blank differs from zero. */
export function StepperField({ min = 0, ...props }: Props) {
  const { t } = useTranslation();
  const { label, value, onChange } = props;
  const stepBy = (step: number) =>
    onChange(String(Math.max(min, (parseWholeNumber(value) ?? 0) + step)));

  return (
    <TextField
      {...props}
      inputMode="numeric"
      selectTextOnFocus
      textAlign="center"
      variant="figureSmall"
      leading={
        <IconButton
          icon="minus"
          color="primary"
          label={t('common.decrease', { label })}
          onPress={() => stepBy(-1)}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          color="primary"
          label={t('common.increase', { label })}
          onPress={() => stepBy(1)}
        />
      }
    />
  );
}
