import { t } from 'i18next';

/** A picked reason is stored as its key, so each member reads it in their own language. */
export const STOCK_REASONS = ['restock', 'expired', 'damaged', 'recount', 'other'] as const;
export type StockReason = (typeof STOCK_REASONS)[number];

const TRANSLATED_NOTES = [...STOCK_REASONS, 'opening'] as const;

export const translateStockNote = (note: string): string => {
  const key = TRANSLATED_NOTES.find((translatedNote) => translatedNote === note);
  return key ? t(`stockReasons.${key}`) : note || t('stockHistory.adjustment');
};
