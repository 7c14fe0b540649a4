import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { FormSheet, PasswordField, useForm } from '../../../components/forms';
import { api } from '../../../services/api';
import { findPasswordError } from '../utils/passwordErrors';
import { passwordRule } from '../utils/passwordRule';

const schema = object({ currentPassword: passwordRule, newPassword: passwordRule });

export function ChangePasswordSheet() {
  const { t } = useTranslation();
  const newPasswordInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema,
    async onSubmit(body) {
      try {
        await api.changePassword({ body });
      } catch (error) {
        throw findPasswordError(error) ?? error;
      }
      return { message: t('auth.changePassword.done') };
    },
  });

  return (
    <FormSheet
      title={t('auth.changePassword.title')}
      subtitle={t('auth.changePassword.subtitle')}
      form={form}
      submitLabel={t('auth.changePassword.submit')}
      isOnlineOnly
    >
      <PasswordField
        {...form.bindField('currentPassword')}
        label={t('auth.changePassword.current')}
        autoFocus
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <PasswordField
        {...form.bindField('newPassword')}
        ref={newPasswordInput}
        label={t('auth.changePassword.new')}
        hint={t('auth.changePassword.hint')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
