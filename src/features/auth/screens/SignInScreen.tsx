import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { object, string } from 'yup';

import { EmailField, PasswordField, SubmitArea, useForm } from '../../../components/forms';
import { Banner, Card, Text } from '../../../components/shared';
import { useDevice } from '../../../services/device';
import { signIn } from '../../../services/session';
import { useSessionStore } from '../../../stores/session';
import { spacing } from '../../../theme';
import { buildEmailRule } from '../../../utils/validation';
import { SignInPage } from '../components/SignInPage';

export function SignInScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const passwordInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: object({
      email: buildEmailRule(),
      password: string().required(t('validation.required')),
    }),
    asksBeforeDiscard: false,
    async onSubmit(credentials) {
      await signIn(device, credentials);
      // The navigator replaces this screen when the session starts.
      return null;
    },
  });

  return (
    <SignInPage>
      {hasExpired && <Banner icon="clock-alert-outline" message={t('errors.not_authenticated')} />}
      <Card style={styles.card}>
        <Text role="heading" variant="heading">
          {t('auth.signIn')}
        </Text>
        <EmailField
          {...form.bindField('email')}
          label={t('auth.email')}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          {...form.bindField('password')}
          ref={passwordInput}
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <SubmitArea form={form} submitLabel={t('auth.signIn')} />
      </Card>
    </SignInPage>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, padding: 20 } });
