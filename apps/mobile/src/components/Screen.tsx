import { useNavigation } from '@react-navigation/native';
import { Fill, Header, IconButton, useColors } from '@tendero/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from './OfflineBanner';
import { useIsTabScreen } from './screenInsets';

interface ScreenProps {
  title: string;
  actions?: ReactNode;
  /** A search field and chips, shown under the title. */
  filters?: ReactNode;
  /** When the screen's data was fetched, for the offline banner. */
  dataUpdatedAt?: number;
  background?: 'background' | 'surface';
}

export const Screen = (props: PropsWithChildren<ScreenProps>) => {
  const { title, actions, filters, dataUpdatedAt, background = 'background', children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = !useIsTabScreen() && (
    <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );

  return (
    <Fill style={{ backgroundColor: useColors()[background] }}>
      <Header title={title} backButton={backButton} actions={actions}>
        {filters}
      </Header>
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      {children}
    </Fill>
  );
};
