import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { EmptyState } from '../../../components/feedback';
import { EmailField, FormSheet, useForm } from '../../../components/forms';
import { Button, Sheet, Text } from '../../../components/shared';
import { api } from '../../../services/api';
import { buildEmailRule } from '../../../utils/validation';

const schema = object({ email: buildEmailRule() });

export function ForgotPasswordSheet({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSent, setIsSent] = useState(false);
  const title = t('auth.forgotPassword.title');

  const form = useForm({
    initialValues: { email: route.params.email },
    schema,
    asksBeforeDiscard: false,
    async onSubmit(body) {
      await api.requestPasswordReset({ body });
      return { leave: () => setIsSent(true) };
    },
  });

  if (isSent) {
    const footer = (
      <Button label={t('auth.forgotPassword.back')} onPress={() => navigation.goBack()} />
    );
    return (
      <Sheet title={title} footer={footer}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('auth.forgotPassword.sentTitle')}
          hint={t('auth.forgotPassword.sentHint', { email: form.values.email.trim() })}
        />
      </Sheet>
    );
  }

  return (
    <FormSheet title={title} form={form} submitLabel={t('auth.forgotPassword.submit')} isOnlineOnly>
      <Text color="secondaryText">{t('auth.forgotPassword.intro')}</Text>
      <EmailField
        {...form.bindField('email')}
        label={t('auth.email')}
        autoFocus
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
