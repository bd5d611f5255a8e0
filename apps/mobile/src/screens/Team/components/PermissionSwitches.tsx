import type { Permission } from '@tendero/api';
import { Card, SecondaryText, SwitchRow } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { PERMISSION_ICONS, PERMISSIONS, sortPermissions } from '../permissions';

interface PermissionSwitchesProps {
  permissions: Permission[];
  isOwner: boolean;
  onChange: (permissions: Permission[]) => void;
}

export const PermissionSwitches = ({ permissions, isOwner, onChange }: PermissionSwitchesProps) => {
  const { t } = useTranslation();

  const handleChange = (permission: Permission, isGranted: boolean) =>
    onChange(
      isGranted ? sortPermissions([...permissions, permission]) : permissions.filter((other) => other !== permission),
    );

  return (
    <>
      <SecondaryText role="heading" weight="semibold">
        {t('team.permissions')}
      </SecondaryText>
      {isOwner && <SecondaryText>{t('team.ownerHint')}</SecondaryText>}
      <Card variant="rows">
        {PERMISSIONS.map((permission, index) => (
          <SwitchRow
            key={permission}
            icon={PERMISSION_ICONS[permission]}
            title={t(`permissions.${permission}.title`)}
            description={t(`permissions.${permission}.description`)}
            hasDivider={index > 0}
            isDisabled={isOwner}
            value={isOwner || permissions.includes(permission)}
            onChange={(isGranted) => handleChange(permission, isGranted)}
          />
        ))}
      </Card>
    </>
  );
};
