/** Report queries follow their screen's focus: while it is hidden, live events only mark them stale. */
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { Schemas } from '@tendero/api';

import { createPagedOptions, usePagedRows } from './pagedRows';
import { JOB_POLL_INTERVAL_MS } from './polling';
import { useApi } from '../auth/SessionProvider';
import { useAdapters } from '../device/adapters';
import type { DateRange } from '../format/days';
import { useIsOffline } from '../offline/connectivity';

export const reportKeys = {
  sales: ['reports', 'sales'],
  inventory: ['reports', 'inventory'],
  belowCost: ['reports', 'belowCost'],
};

const useRangeQuery = <Data>(name: string, range: DateRange, fetchData: (range: DateRange) => Promise<Data>) =>
  useQuery({
    queryKey: [...reportKeys.sales, name, range],
    queryFn: () => fetchData(range),
    placeholderData: useIsOffline() ? undefined : keepPreviousData,
    subscribed: useIsFocused(),
  });

export const useSalesReport = (range: DateRange) => useRangeQuery('totals', range, useApi().reports.getSales);

export const useTopProducts = (range: DateRange) => useRangeQuery('products', range, useApi().reports.getTopProducts);

export const useInventoryReport = () =>
  useQuery({
    queryKey: reportKeys.inventory,
    queryFn: useApi().reports.getInventory,
    subscribed: useIsFocused(),
  });

export const useBelowCostProducts = () =>
  usePagedRows({
    ...createPagedOptions(reportKeys.belowCost, useApi().reports.listBelowCostProducts),
    subscribed: useIsFocused(),
  });

interface ExportOptions {
  request: Schemas['NewReportExportRequest'];
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

/** Requests an export, waits for the server to build it, and opens the share sheet, unless `signal` aborts first. */
export const useExportReport = () => {
  const { reports } = useApi();
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async ({ request, signal, onProgress }: ExportOptions): Promise<void> => {
      let job = await reports.requestExport(request);
      while (job.status === 'queued' && !signal.aborted) {
        onProgress(job.progress_percent);
        await new Promise((resolve) => setTimeout(resolve, JOB_POLL_INTERVAL_MS));
        job = await reports.getExport(job.id);
      }
      if (signal.aborted) return;
      if (job.status !== 'completed') throw new Error(`Export ${job.id} ended with status ${job.status}`);
      onProgress(job.progress_percent);
      await files.shareWorkbook(reports.buildExportDownload(job.id), job.file_name);
    },
  });
};
