import type { Product } from '@tendero/api';
import { useRef, useState } from 'react';

export type ScannerSheet =
  | { type: 'manualEntry' }
  | { type: 'unknownBarcode'; barcode: string }
  | { type: 'productChoice'; products: Product[] }
  | { type: 'inactiveProduct'; product: Product }
  | { type: 'adjustStock'; product: Product };

/** Barcode lookups overlap on a slow network, so each result's sheet waits until the previous one is closed. */
export const useSheetQueue = () => {
  const [[sheet], setQueue] = useState<(ScannerSheet & { id: number })[]>([]);
  const lastId = useRef(0);

  const openSheet = (newSheet: ScannerSheet): void => {
    lastId.current += 1;
    const queuedSheet = { ...newSheet, id: lastId.current };
    setQueue((queue) => [...queue, queuedSheet]);
  };

  /** Closes the `sheet` of this render, if any, and never one that opened since. */
  const closeSheet = (): void => setQueue((queue) => queue.filter((queuedSheet) => queuedSheet !== sheet));

  return { sheet, openSheet, closeSheet };
};
