import { Fill, Row, SecondaryText, Sheet, Text } from '@tendero/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface TitledSheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
  onClose: () => void;
}

export const TitledSheet = (props: PropsWithChildren<TitledSheetProps>) => {
  const { title, subtitle, leading, action, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet label={title} closeLabel={t('common.close')} onClose={onClose}>
      <Row>
        {leading}
        <Fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
        </Fill>
        {action}
      </Row>
      {children}
    </Sheet>
  );
};
