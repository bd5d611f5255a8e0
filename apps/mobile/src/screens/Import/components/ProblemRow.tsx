import type { Schemas } from '@tendero/api';
import { Badge, ListRow, SecondaryText } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../format/text';

export const ProblemRow = ({ problem, hasDivider }: { problem: Schemas['ImportProblem']; hasDivider: boolean }) => {
  const { t } = useTranslation();
  const { cell, value, row_number: number } = problem;
  return (
    <ListRow
      isCompact
      hasDivider={hasDivider}
      title={joinDetails(cell ? t('import.cell', { cell }) : t('import.row', { number }), problem.product_name)}
      subtitle={<SecondaryText>{t(`importProblems.${problem.problem_code}`, { value })}</SecondaryText>}
      trailing={
        problem.is_skipped ? (
          <Badge tone="neutral" label={t('import.skippedBadge')} />
        ) : (
          <Badge tone="error" label={t('import.errorBadge')} />
        )
      }
    />
  );
};
