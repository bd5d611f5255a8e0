import type { Schemas } from '@tendero/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileStep } from './components/FileStep';
import { PreviewStep } from './components/PreviewStep';
import { ResultStep } from './components/ResultStep';
import { Screen } from '../../components/Screen';

export const ImportScreen = () => {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<Schemas['ImportPreview']>();
  const [confirmedJob, setConfirmedJob] = useState<Schemas['ProductImport']>();

  const handleRestart = () => {
    setPreview(undefined);
    setConfirmedJob(undefined);
  };

  const renderStep = () => {
    if (confirmedJob) return <ResultStep confirmedJob={confirmedJob} onRestart={handleRestart} />;
    if (!preview) return <FileStep onUploaded={setPreview} />;
    return (
      <PreviewStep
        preview={preview}
        onPreviewChange={setPreview}
        onConfirmed={setConfirmedJob}
        onRestart={handleRestart}
      />
    );
  };

  return <Screen title={t('import.title')}>{renderStep()}</Screen>;
};
