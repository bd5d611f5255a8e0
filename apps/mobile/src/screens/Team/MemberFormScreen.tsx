import type { Schemas } from '@tendero/api';
import { Card, FormLayout, SecondaryText, SegmentedControl } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { PermissionSwitches } from './components/PermissionSwitches';
import { RemoveMemberButton } from './components/RemoveMemberButton';
import { sortPermissions } from './permissions';
import { AvatarHeading } from '../../components/AvatarHeading';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { WriteButton } from '../../components/WriteButton';
import { EmailField } from '../../forms/EmailField';
import { createEmailSchema } from '../../forms/schemas';
import { useForm } from '../../forms/useForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { useAddMember, useMembers, useUpdateMember } from '../../queries/team';

export const MemberFormScreen = ({ route }: ScreenProps<'MemberForm'>) => {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const addMember = useAddMember();
  const updateMember = useUpdateMember();
  const members = useMembers().data;
  // Kept as opened, so that a removal does not turn this into the form for a new member.
  const [member] = useState(() => members?.find(({ id }) => id === route.params.memberId));
  const [isFinished, setIsFinished] = useState(false);

  const finishEditing = (message: string) => {
    showSuccess(message);
    setIsFinished(true);
  };

  const form = useForm<Required<Schemas['NewMemberRequest']>>({
    initialValues: {
      email: member?.email ?? '',
      role: member?.role ?? 'staff',
      permissions: sortPermissions(member?.permissions ?? ['orders']),
    },
    schema: object(member ? {} : { email: createEmailSchema() }),
    onSubmit: async ({ email, ...changes }) => {
      const { display_name: name } = member
        ? await updateMember.mutateAsync({ id: member.id, changes })
        : await addMember.mutateAsync({ email, ...changes });
      finishEditing(t(member ? 'team.updated' : 'team.added', { name }));
    },
  });
  useDiscardConfirmation({ hasChanges: form.dirty, isFinished });

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <WriteButton label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen
      title={member ? t('team.edit') : t('team.add')}
      actions={member && <RemoveMemberButton member={member} onRemoved={finishEditing} />}
    >
      <FormLayout footer={footer}>
        <Card>
          {member ? (
            <AvatarHeading name={member.display_name} subtitle={member.email} />
          ) : (
            <FormikProvider value={form}>
              <EmailField autoComplete="off" enterKeyHint="done" />
              <SecondaryText>{t('team.emailHint')}</SecondaryText>
            </FormikProvider>
          )}
          <SegmentedControl
            value={form.values.role}
            onChange={(role) => void form.setFieldValue('role', role)}
            options={[
              { value: 'staff', label: t('roles.staff') },
              { value: 'owner', label: t('roles.owner') },
            ]}
          />
        </Card>
        <PermissionSwitches
          permissions={form.values.permissions}
          isOwner={form.values.role === 'owner'}
          onChange={(permissions) => void form.setFieldValue('permissions', permissions)}
        />
      </FormLayout>
    </Screen>
  );
};
