import { useNavigation } from '@react-navigation/native';
import type { Permission } from '@tendero/api';
import { Badge, Card, type IconName, MenuRow, useConfirmation } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { InviteCodeCard } from './components/InviteCodeCard';
import { hasAnyPermission, useMembership } from '../../auth/membership';
import { useSession } from '../../auth/SessionProvider';
import { AvatarHeading } from '../../components/AvatarHeading';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { joinDetails } from '../../format/text';
import { useProductSummary } from '../../queries/products';

interface MenuEntry {
  screen: 'Promotions' | 'StockAlerts' | 'Team' | 'Profile';
  icon: IconName;
  textKey: 'promotions' | 'stockAlerts' | 'team' | 'profile';
  /** Any of these shows the entry; an empty list means owners only, and no list means everyone. */
  permissions?: Permission[];
}

const MENU_ENTRIES: MenuEntry[] = [
  { screen: 'Promotions', icon: 'bullhorn-outline', textKey: 'promotions', permissions: ['promotions'] },
  { screen: 'StockAlerts', icon: 'alert-outline', textKey: 'stockAlerts', permissions: ['stock'] },
  { screen: 'Team', icon: 'account-multiple-outline', textKey: 'team', permissions: [] },
  { screen: 'Profile', icon: 'account-circle-outline', textKey: 'profile' },
];

const StockAlertCount = () => {
  const summary = useProductSummary().data;
  const count = summary ? summary.low_count + summary.out_count : 0;
  return count > 0 ? <Badge tone="warning" label={String(count)} /> : null;
};

export const MoreScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMembership();
  const { signOut } = useSession();
  const requestConfirmation = useConfirmation();
  const entries = MENU_ENTRIES.filter(({ permissions }) => !permissions || hasAnyPermission(member, ...permissions));

  const handleSignOutPress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle', { business: member.business.name }),
      message: t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) signOut();
  };

  return (
    <Screen title={t('tabs.More')}>
      <ScrollingContent>
        <AvatarHeading
          icon="storefront-outline"
          name={member.business.name}
          subtitle={joinDetails(member.display_name, t(`roles.${member.role}`))}
        />
        {member.role === 'owner' && <InviteCodeCard />}
        <Card variant="rows">
          {entries.map(({ screen, icon, textKey }, index) => (
            <MenuRow
              key={screen}
              icon={icon}
              label={t(`${textKey}.title`)}
              badge={screen === 'StockAlerts' && <StockAlertCount />}
              hasDivider={index > 0}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Card>
        <Card variant="rows">
          <MenuRow isDestructive icon="logout" label={t('auth.signOut')} onPress={handleSignOutPress} />
        </Card>
      </ScrollingContent>
    </Screen>
  );
};
