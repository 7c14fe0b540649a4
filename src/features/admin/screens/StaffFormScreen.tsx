import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { EmailField, SubmitArea, TextField } from '../../../components/forms';
import {
  Banner,
  Card,
  ChoiceList,
  DetailScreen,
  ScrollBody,
  Text,
} from '../../../components/shared';
import type { StaffMember } from '../../../services/api';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { OutletField, useActiveOutlets, useOutletNames } from '../../outlets';
import { useStaffForm } from '../hooks/useStaffForm';

const ROLES = [
  { value: 'worker', icon: 'cash-register' },
  { value: 'admin', icon: 'shield-account' },
] as const;

/** Edits `member`, or invites a new one when it is absent. */
export function StaffFormScreen({ route }: StaticScreenProps<{ member?: StaffMember }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = route.params;
  const form = useStaffForm(member);
  const emailInput = useRef<TextInput>(null);
  const hasOutlets = useActiveOutlets().length > 0;
  const isWorker = form.values.role === 'worker';
  const getOutletName = useOutletNames();
  const outletField = form.bindField('outletId');
  // A small screen or the keyboard hides the role and outlet, so the header and footer repeat them.
  const assignment = joinDetails(
    t(`auth.roles.${form.values.role}`),
    isWorker ? getOutletName(outletField.value) : t('outlets.all'),
  );
  const submitLabel = t(member ? 'common.save' : 'admin.staff.form.send');

  return (
    <DetailScreen
      title={t(member ? 'admin.staff.edit' : 'admin.staff.invite')}
      subtitle={assignment}
      footer={<SubmitArea form={form} submitLabel={submitLabel} isOnlineOnly />}
    >
      <ScrollBody>
        <Card style={styles.card}>
          <TextField
            {...form.bindField('displayName')}
            label={t('admin.staff.form.name')}
            icon="account-outline"
            autoFocus={!member}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailInput.current?.focus()}
          />
          <EmailField
            {...form.bindField('email')}
            ref={emailInput}
            label={t('auth.email')}
            hint={t('admin.staff.form.emailHint')}
          />
        </Card>
        <Card style={styles.card}>
          <Text variant="label" color="secondaryText" aria-hidden>
            {t('admin.staff.form.role')}
          </Text>
          <ChoiceList
            {...form.bindField('role')}
            label={t('admin.staff.form.role')}
            options={ROLES.map((role) => ({
              ...role,
              label: t(`auth.roles.${role.value}`),
              description: t(`admin.staff.form.roles.${role.value}`),
            }))}
          />
          {isWorker && !hasOutlets && (
            <Banner
              icon="storefront-plus-outline"
              message={t('admin.staff.form.needsOutlet')}
              onPress={() => navigation.navigate('OutletForm', {})}
            />
          )}
          {isWorker && <OutletField {...outletField} />}
        </Card>
      </ScrollBody>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
