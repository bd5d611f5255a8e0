import { Button, EmptyState } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

export const NoMatchState = ({ title, onClear }: { title: string; onClear: () => void }) => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={title} message={t('common.noMatchMessage')}>
      <Button variant="outlined" label={t('common.showAll')} onPress={onClear} />
    </EmptyState>
  );
};
