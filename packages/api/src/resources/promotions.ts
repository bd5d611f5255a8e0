import type { Http } from '../http';
import type { Promotion, Schemas } from '../types';

export const createPromotionsApi = (http: Http) => ({
  listPromotions: (pageUrl: string | null) => http.getPage<Promotion>('/promotions', {}, pageUrl),
  getAudiences: () => http.get<Schemas['Audiences']>('/promotions/audiences'),
  sendPromotion: (body: Schemas['NewPromotionRequest'], idempotencyKey: string) =>
    http.post<Promotion>('/promotions', body, idempotencyKey),
});
