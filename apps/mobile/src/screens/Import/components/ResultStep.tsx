import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '@tendero/api';
import { Button, EmptyState, Footer, ProgressBar } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../format/text';
import { useImportJob } from '../../../queries/spreadsheets';

interface ResultStepProps {
  confirmedJob: Schemas['ProductImport'];
  onRestart: () => void;
}

export const ResultStep = ({ confirmedJob, onRestart }: ResultStepProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: importId, status, counts, progress_percent: percent } = useImportJob(confirmedJob);

  if (status === 'failed') {
    return (
      <EmptyState tone="error" icon="alert-outline" title={t('import.failedTitle')} message={t('import.failedMessage')}>
        <Button label={t('common.retry')} onPress={onRestart} />
      </EmptyState>
    );
  }

  if (status !== 'completed') {
    return (
      <>
        <EmptyState icon="tray-arrow-up" title={t('import.runningTitle')} message={t('import.runningMessage')} />
        <Footer>
          <ProgressBar label={t('import.runningTitle')} percent={percent} />
        </Footer>
      </>
    );
  }

  const summary = joinDetails(
    t('import.addedCount', { count: counts.new }),
    t('import.updatedCount', { count: counts.changed }),
  );
  return (
    <EmptyState tone="success" icon="check" title={t('import.completedTitle')} message={summary}>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      {counts.error > 0 && (
        <Button
          variant="text"
          label={t('import.seeErrors', { count: counts.error })}
          onPress={() => navigation.navigate('ImportProblems', { importId })}
        />
      )}
    </EmptyState>
  );
};
