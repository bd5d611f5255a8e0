import { IconButton, ProgressBar, SecondaryText } from '@tendero/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { TitledSheet } from '../../../components/TitledSheet';
import type { DateRange } from '../../../format/days';
import { useFormats } from '../../../format/FormatsProvider';
import { useLanguage } from '../../../i18n/language';
import { useIsOffline } from '../../../offline/connectivity';
import { useExportReport } from '../../../queries/reports';

export const ExportButton = ({ range }: { range: DateRange }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { formatDateSelection } = useFormats();
  const exportReport = useExportReport();
  const [percent, setPercent] = useState(0);
  // Set while the sheet is open; closing the sheet aborts the export.
  const [controller, setController] = useState<AbortController>();
  useEffect(() => () => controller?.abort(), [controller]);

  const handleClose = () => setController(undefined);

  const startExport = () => {
    const newController = new AbortController();
    setController(newController);
    setPercent(0);
    exportReport.mutate(
      { request: { ...range, language }, signal: newController.signal, onProgress: setPercent },
      { onSuccess: handleClose },
    );
  };

  return (
    <>
      <IconButton icon="tray-arrow-down" label={t('reports.export')} isDisabled={isOffline} onPress={startExport} />
      {controller && (
        <TitledSheet title={t('reports.export')} subtitle={formatDateSelection(range)} onClose={handleClose}>
          {exportReport.error ? (
            <ErrorNotice error={exportReport.error} onRetry={startExport} />
          ) : (
            <>
              <ProgressBar label={t('common.preparingSpreadsheet')} percent={percent} />
              <SecondaryText>{t('common.preparingSpreadsheet')}</SecondaryText>
            </>
          )}
        </TitledSheet>
      )}
    </>
  );
};
