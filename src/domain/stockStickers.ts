import stockStickers from '@assets/illustrations/stockStickers.json';

import { illustrationSchema, type Illustration } from './illustrations';

/** In display order. */
export const STOCK_STICKER_IDS = [
  'love',
  'birthday',
  'sleepy',
  'winner',
  'rainy',
  'laughing',
  'dizzy',
  'idea',
  'cool',
  'angry',
  'bath',
  'space',
] as const;
export type StockStickerId = (typeof STOCK_STICKER_IDS)[number];

export function getStockIllustration(stockId: StockStickerId): Illustration {
  return illustrationSchema.parse(stockStickers[stockId]);
}
