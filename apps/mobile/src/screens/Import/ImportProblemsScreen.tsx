import { EmptyState } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { ProblemRow } from './components/ProblemRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useImportProblems } from '../../queries/spreadsheets';

export const ImportProblemsScreen = ({ route }: ScreenProps<'ImportProblems'>) => {
  const { t } = useTranslation();
  const problems = useImportProblems(route.params.importId);
  return (
    <Screen title={t('import.problems')} dataUpdatedAt={problems.dataUpdatedAt}>
      <PagedList
        list={problems}
        skeleton="avatar"
        emptyState={
          <EmptyState
            tone="success"
            icon="check"
            title={t('import.noProblemsTitle')}
            message={t('import.noProblemsMessage')}
          />
        }
        renderRow={(problem, hasDivider) => <ProblemRow problem={problem} hasDivider={hasDivider} />}
      />
    </Screen>
  );
};
