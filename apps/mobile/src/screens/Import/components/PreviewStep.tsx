import type { Schemas } from '@tendero/api';
import { Avatar, Button, Card, Footer, ListRow, Notice, OptionList, StatTiles, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { ColumnMapping } from './ColumnMapping';
import { NumberQuestion } from './NumberQuestion';
import { ProblemSummary } from './ProblemSummary';
import { SampleRows } from './SampleRows';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ScrollingContent } from '../../../components/ScrollingContent';
import { WriteButton } from '../../../components/WriteButton';
import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';
import { useConfirmImport, useUpdateImport } from '../../../queries/spreadsheets';

interface PreviewStepProps {
  preview: Schemas['ImportPreview'];
  onPreviewChange: (preview: Schemas['ImportPreview']) => void;
  onConfirmed: (job: Schemas['ProductImport']) => void;
  onRestart: () => void;
}

export const PreviewStep = ({ preview, onPreviewChange, onConfirmed, onRestart }: PreviewStepProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const updateImport = useUpdateImport(preview.id);
  const confirmImport = useConfirmImport();
  const { counts, mapping, number_question: numberQuestion } = preview;
  const appliedCount = counts.new + counts.changed;
  const rowCount = appliedCount + counts.unchanged + counts.skipped + counts.error;
  const matchesByBarcode = mapping.barcode !== null && counts.changed + counts.unchanged > 0;
  const needsNameColumn = mapping.name === null && mapping.id === null && !matchesByBarcode;
  const newCategoryCount = preview.new_category_names.length;
  const confirmLabel = appliedCount > 0 ? t('import.confirm', { count: appliedCount }) : t('import.nothingToImport');

  const changeOptions = (options: Schemas['PatchedImportOptionsRequest']) =>
    updateImport.mutate(options, { onSuccess: (newPreview) => onPreviewChange(newPreview) });

  return (
    <>
      <ScrollingContent>
        <Card variant="rows">
          <ListRow
            leading={<Avatar icon="file-table-outline" />}
            title={preview.file_name}
            subtitle={joinDetails(
              t('import.rowCount', { count: rowCount }),
              counts.skipped > 0 && t('import.skippedCount', { count: counts.skipped }),
              newCategoryCount > 0 && t('import.newCategoryCount', { count: newCategoryCount }),
            )}
            action={<Button isCompact variant="text" label={t('import.changeFile')} onPress={onRestart} />}
          />
        </Card>
        {preview.sheet_names.length > 1 && (
          <Card>
            <Text weight="semibold">{t('import.sheetQuestion')}</Text>
            <OptionList
              options={preview.sheet_names.map((name) => ({ value: name, label: name }))}
              value={preview.sheet_name ?? undefined}
              onChange={(sheetName) => changeOptions({ sheet_name: sheetName })}
            />
          </Card>
        )}
        {numberQuestion && (
          <NumberQuestion
            question={numberQuestion}
            onAnswer={(decimalMark) => changeOptions({ decimal_mark: decimalMark })}
          />
        )}
        <StatTiles
          stats={[
            { label: t('import.counts.new'), value: formatNumber(counts.new) },
            { label: t('import.counts.changed'), value: formatNumber(counts.changed) },
            { label: t('import.counts.unchanged'), value: formatNumber(counts.unchanged) },
            {
              label: t('import.counts.error'),
              value: formatNumber(counts.error),
              color: counts.error > 0 ? 'error' : undefined,
            },
          ]}
        />
        {mapping.stock !== null && <Notice tone="primary" icon="information-outline" message={t('import.stockNote')} />}
        {needsNameColumn && <Notice tone="warning" icon="help-circle-outline" message={t('import.chooseColumns')} />}
        {!numberQuestion && !needsNameColumn && <ProblemSummary preview={preview} />}
        <ColumnMapping preview={preview} onChange={(change) => changeOptions({ mapping: change })} />
        <SampleRows rows={preview.sample_rows} />
      </ScrollingContent>
      <Footer>
        <ErrorNotice error={updateImport.error ?? confirmImport.error} />
        <WriteButton
          label={numberQuestion ? t('import.answerFirst') : confirmLabel}
          isDisabled={appliedCount === 0 || numberQuestion !== null}
          isLoading={updateImport.isPending || confirmImport.isPending}
          onPress={() => confirmImport.mutate(preview.id, { onSuccess: (job) => onConfirmed(job) })}
        />
      </Footer>
    </>
  );
};
