import type { ReactNode } from 'react';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Row';

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  badge?: ReactNode;
  hasDivider?: boolean;
  isDestructive?: boolean;
}

export const MenuRow = ({ icon, label, onPress, badge, hasDivider, isDestructive }: MenuRowProps) => (
  <ListRow
    isCompact
    hasDivider={hasDivider}
    onPress={onPress}
    leading={<Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
    title={
      <Text weight="medium" color={isDestructive ? 'error' : 'onSurface'}>
        {label}
      </Text>
    }
    trailing={
      <Row gap="sm">
        {badge}
        {!isDestructive && <Icon name="chevron-right" color="outline" />}
      </Row>
    }
  />
);
