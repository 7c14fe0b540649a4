import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { askConfirmation } from '../../../components/feedback';
import { FieldError, useForm, type Form, type FormSuccess } from '../../../components/forms';
import {
  api,
  createIdempotencyHeaders,
  hasErrorCode,
  type Invitation,
  type Role,
  type StaffCreateRequest,
  type StaffMember,
} from '../../../services/api';
import { useDevice } from '../../../services/device';
import { refreshProfile } from '../../../services/session';
import { useProfile } from '../../../stores/session';
import { buildEmailRule, buildRequiredTextRule, MAX_NAME_LENGTH } from '../../../utils/validation';
import { outletRule, useActiveOutlets, useOutletScope } from '../../outlets';
import { cacheStaffMember } from './useStaff';

interface StaffValues {
  displayName: string;
  email: string;
  role: Role;
  outletId: string;
}

const schema = object({
  displayName: buildRequiredTextRule(MAX_NAME_LENGTH),
  email: buildEmailRule(),
  role: string(),
  outletId: string().when('role', { is: 'worker', then: () => outletRule }),
});

/** Edits `member`, or invites a new one when it is absent. */
export function useStaffForm(member: StaffMember | undefined): Form<StaffValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useDevice();
  const isOwnAccount = useProfile()?.id === member?.id;
  const scopeOutlet = useOutletScope().outlet;
  const memberOutlet = useActiveOutlets().find(({ id }) => id === member?.outletId);

  function showInvitation(params: { member: StaffMember; invitation: Invitation }): FormSuccess {
    return { leave: () => navigation.dispatch(StackActions.replace('Invitation', params)) };
  }

  async function inviteMember(body: StaffCreateRequest): Promise<FormSuccess> {
    // The link is a credential, so it stays out of the stored staff list.
    const { inviteUrl, emailSent, ...invitedMember } = (await api.inviteStaff({ body })).data;
    cacheStaffMember(invitedMember);
    return showInvitation({ member: invitedMember, invitation: { inviteUrl, emailSent } });
  }

  async function updateMember(
    previous: StaffMember,
    body: StaffCreateRequest,
  ): Promise<FormSuccess> {
    const path = { staffId: previous.id };
    const { data: updated } = await api.updateStaff({
      path,
      body,
      headers: createIdempotencyHeaders(),
    });
    cacheStaffMember(updated);
    // A change of address revokes the invitation that went to the old one.
    if (updated.status === 'invited' && updated.email !== previous.email) {
      const { data: invitation } = await api.resendInvitation({ path });
      return showInvitation({ member: updated, invitation });
    }
    if (isOwnAccount) refreshProfile().catch(crashReporter.reportError);
    return { message: t('admin.staff.saved', { name: updated.displayName }) };
  }

  function confirmOwnDemotion(): Promise<boolean> {
    return askConfirmation({
      title: t('admin.staff.ownDemotion.title'),
      message: t('admin.staff.ownDemotion.message'),
      confirmLabel: t('admin.staff.ownDemotion.confirm'),
      isDestructive: true,
    });
  }

  return useForm<StaffValues>({
    initialValues: {
      displayName: member?.displayName ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'worker',
      outletId: (member ? memberOutlet : scopeOutlet)?.id ?? '',
    },
    schema,
    async onSubmit(values) {
      const isWorker = values.role === 'worker';
      if (isOwnAccount && isWorker && !(await confirmOwnDemotion())) return null;
      const body = { ...values, outletId: isWorker ? values.outletId : null };
      try {
        return await (member ? updateMember(member, body) : inviteMember(body));
      } catch (error) {
        throw hasErrorCode(error, 'email_exists')
          ? new FieldError('email', t('errors.email_exists'))
          : error;
      }
    },
  });
}
