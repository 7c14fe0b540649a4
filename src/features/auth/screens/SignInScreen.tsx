import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { object } from 'yup';

import { EmailField, PasswordField, SubmitArea, useForm } from '../../../components/forms';
import { Banner, Button, Card, Text } from '../../../components/shared';
import { useDevice } from '../../../services/device';
import { signIn } from '../../../services/session';
import { useSessionStore } from '../../../stores/session';
import { spacing } from '../../../theme';
import { buildEmailRule } from '../../../utils/validation';
import { WaitingWritesNotice } from '../../sync';
import { LanguageButton } from '../components/LanguageButton';
import { SignInPage } from '../components/SignInPage';
import { passwordRule } from '../utils/passwordRule';

const schema = object({ email: buildEmailRule(), password: passwordRule });

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const passwordInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { email: '', password: '' },
    schema,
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
      <WaitingWritesNotice />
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
        <Button
          variant="text"
          label={t('auth.forgotPassword.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          style={styles.forgotPassword}
        />
      </Card>
      <LanguageButton />
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20 },
  forgotPassword: { marginVertical: -spacing.md },
});
