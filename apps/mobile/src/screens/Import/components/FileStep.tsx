import type { Schemas } from '@tendero/api';
import { EmptyState, Footer, Notice } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { ScrollingContent } from '../../../components/ScrollingContent';
import { WriteButton } from '../../../components/WriteButton';
import { useAdapters } from '../../../device/adapters';
import { useFeedback } from '../../../hooks/useFeedback';
import { useUploadImport } from '../../../queries/spreadsheets';

const MAX_FILE_BYTES = 10 * 2 ** 20;

export const FileStep = ({ onUploaded }: { onUploaded: (preview: Schemas['ImportPreview']) => void }) => {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const { showError } = useFeedback();
  const uploadImport = useUploadImport();
  const [isTooLarge, setIsTooLarge] = useState(false);

  const handleChoosePress = async () => {
    const file = await files.pickSpreadsheet().catch(showError);
    if (!file) return;
    const exceedsLimit = (file.size ?? 0) > MAX_FILE_BYTES;
    setIsTooLarge(exceedsLimit);
    if (!exceedsLimit) uploadImport.mutate(file, { onSuccess: (preview) => onUploaded(preview) });
  };

  return (
    <>
      <ScrollingContent>
        <EmptyState icon="file-table-outline" title={t('import.introTitle')} message={t('import.introMessage')} />
        <Notice tone="primary" icon="lightbulb-outline" message={t('import.introTip')} />
      </ScrollingContent>
      <Footer>
        {isTooLarge ? (
          <Notice tone="error" message={t('errors.payload_too_large')} />
        ) : (
          <ErrorNotice error={uploadImport.error} />
        )}
        <WriteButton
          icon="tray-arrow-up"
          label={t('import.chooseFile')}
          isLoading={uploadImport.isPending}
          onPress={handleChoosePress}
        />
      </Footer>
    </>
  );
};
