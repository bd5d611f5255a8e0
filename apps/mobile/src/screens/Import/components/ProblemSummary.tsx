import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '@tendero/api';
import { Button, Card, SecondaryText } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { ProblemRow } from './ProblemRow';

const MAX_SHOWN_COUNT = 3;

export const ProblemSummary = ({ preview: { id: importId, problems } }: { preview: Schemas['ImportPreview'] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (problems.length === 0) return null;

  return (
    <>
      <SecondaryText role="heading" weight="semibold">
        {t('import.problems')}
      </SecondaryText>
      <Card variant="rows">
        {problems.slice(0, MAX_SHOWN_COUNT).map((problem, index) => (
          <ProblemRow key={problem.row_number} problem={problem} hasDivider={index > 0} />
        ))}
        {problems.length > MAX_SHOWN_COUNT && (
          <Button
            variant="text"
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('ImportProblems', { importId })}
          />
        )}
      </Card>
    </>
  );
};
