import type { Member } from '@tendero/api';
import { Avatar, Badge, Card, Footer, ListRow } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { sortPermissions } from './permissions';
import { useMembership } from '../../auth/membership';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { WriteButton } from '../../components/WriteButton';
import type { ScreenProps } from '../../navigation/routes';
import { useMembers } from '../../queries/team';

export const TeamScreen = ({ navigation }: ScreenProps<'Team'>) => {
  const { t } = useTranslation();
  const ownId = useMembership().id;
  const query = useMembers();

  const describeAccess = ({ role, permissions }: Member): string => {
    if (role === 'owner') return t('team.fullAccess');
    const names = sortPermissions(permissions).map((permission) => t(`permissions.${permission}.title`));
    return names.join(', ') || t('team.noPermissions');
  };

  return (
    <Screen title={t('team.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <ScrollingContent onRefresh={query.refetch}>
        {query.data ? (
          <Card variant="rows">
            {query.data.map((member, index) => (
              <ListRow
                key={member.id}
                hasDivider={index > 0}
                onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
                leading={<Avatar name={member.display_name} />}
                title={member.id === ownId ? t('team.you', { name: member.display_name }) : member.display_name}
                subtitle={describeAccess(member)}
                trailing={
                  <Badge tone={member.role === 'owner' ? 'primary' : 'neutral'} label={t(`roles.${member.role}`)} />
                }
              />
            ))}
          </Card>
        ) : (
          <QueryFallback query={query} skeleton={[218]} />
        )}
      </ScrollingContent>
      <Footer>
        <WriteButton icon="plus" label={t('team.add')} onPress={() => navigation.navigate('MemberForm', {})} />
      </Footer>
    </Screen>
  );
};
