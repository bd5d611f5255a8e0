import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Language, Schemas } from '@tendero/api';

import { createPagedOptions, usePagedRows } from './pagedRows';
import { JOB_POLL_INTERVAL_MS } from './polling';
import { invalidateCatalog } from './products';
import { useApi } from '../auth/SessionProvider';
import { type LocalFile, useAdapters } from '../device/adapters';

export const useUploadImport = () => {
  const api = useApi();
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async (file: LocalFile) => api.spreadsheets.uploadImport(await files.createUploadPart(file)),
  });
};

export const useUpdateImport = (id: string) => {
  const api = useApi();
  return useMutation({
    mutationFn: (options: Schemas['PatchedImportOptionsRequest']) => api.spreadsheets.updateImport(id, options),
  });
};

export const useConfirmImport = () => useMutation({ mutationFn: useApi().spreadsheets.confirmImport });

export const useImportJob = (confirmedJob: Schemas['ProductImport']): Schemas['ProductImport'] => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['imports', confirmedJob.id, 'job'],
    queryFn: async () => {
      const job = await api.spreadsheets.getImport(confirmedJob.id);
      if (job.status === 'completed') invalidateCatalog(queryClient);
      return job;
    },
    initialData: confirmedJob,
    refetchInterval: ({ state }) => state.data?.status === 'queued' && JOB_POLL_INTERVAL_MS,
  }).data;
};

export const useImportProblems = (importId: string) => {
  const api = useApi();
  const fetchPage = async (pageUrl: string | null) => {
    const page = await api.spreadsheets.listImportProblems(importId, pageUrl);
    return { ...page, results: page.results.map((problem) => ({ ...problem, id: String(problem.row_number) })) };
  };
  // The problems change with the column mapping, so they are not kept once their screen closes.
  return usePagedRows({ ...createPagedOptions(['imports', importId, 'problems'], fetchPage), gcTime: 0 });
};

export const useExportProducts = () => {
  const api = useApi();
  const { files } = useAdapters();
  return useMutation({
    mutationFn: ({ language, fileName }: { language: Language; fileName: string }) =>
      files.shareWorkbook(api.spreadsheets.buildExportDownload({ language }), fileName),
  });
};
