import { AppError } from '@/domain/api/errors';

import type { Handler } from '../context';

export const previewPriceList: Handler<'previewPriceList'> = async (
  _context,
  { fileName, base64, options },
  user,
) => {
  if (!user.storeId) throw new AppError({ code: 'forbidden' });
  // Imported on demand to keep the spreadsheet libraries out of the other functions' cold start.
  const { readPriceList } = await import('./priceList/readPriceList');
  return readPriceList(Buffer.from(base64, 'base64'), fileName, options);
};
