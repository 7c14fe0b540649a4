import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubmitArea } from '../../../components/forms';
import { Button } from '../../../components/shared';
import { describeError } from '../../../i18n/describeError';
import type { ImportKind } from '../utils/types';

interface Props {
  kind: ImportKind;
  createdCount: number;
  /** While true, `createdCount` belongs to earlier choices and cannot be confirmed. */
  isChecking: boolean;
  /** Why the server refused the last attempt, or null. */
  error: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmArea({ kind, createdCount, isChecking, error, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  if (createdCount === 0) {
    return (
      <Button
        variant="tinted"
        label={t('imports.chooseAnotherFile')}
        isBusy={isChecking}
        onPress={onCancel}
        style={styles.button}
      />
    );
  }

  return (
    <SubmitArea
      form={{
        submitError: error,
        submitErrorMessage: error ? describeError(error) : null,
        isSubmitting: isChecking,
        submit: onConfirm,
      }}
      submitLabel={t(`imports.${kind}.confirm`, { count: createdCount })}
      isOnlineOnly
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
