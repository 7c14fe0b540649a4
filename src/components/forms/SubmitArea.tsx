import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../stores/connectivity';
import { spacing, type Tone } from '../../theme';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import type { FormStatus } from './useForm';

export interface SubmitAreaProps {
  form: FormStatus;
  submitLabel: string;
  submitTone?: Tone;
  /** Set when the write is not queued, so that the form says so when the phone is offline. */
  isOnlineOnly?: boolean;
  /** Replaces the default error banner, for an error that offers a next step. */
  errorContent?: ReactNode;
}

/** The last submission's error, above the submit button. */
export function SubmitArea({
  form,
  submitLabel,
  submitTone,
  isOnlineOnly = false,
  errorContent,
}: SubmitAreaProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBlocked = isOnlineOnly && !isOnline;

  function renderNotice(): ReactNode {
    if (isBlocked) {
      return (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('common.needsConnection')} />
      );
    }
    if (errorContent) return errorContent;
    if (!form.submitErrorMessage) return null;
    return <Banner tone="danger" icon="alert-circle" message={form.submitErrorMessage} />;
  }

  return (
    <View style={styles.area}>
      {renderNotice()}
      <Button
        label={submitLabel}
        tone={submitTone}
        isBusy={form.isSubmitting}
        isDisabled={isBlocked}
        onPress={form.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, flexShrink: 1, gap: spacing.sm } });
