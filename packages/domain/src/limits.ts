const MEGABYTE = 1024 * 1024;

/**
 * At these limits an order's total is at most 2 × 10^15 minor units, which a JavaScript number
 * still holds exactly.
 */
export const limits = {
  quantity: 9_999,
  caseSize: 10_000,
  priceInMinorUnits: 99_999_999,
  orderLines: 1_000,
  noteLength: 2_000,
  journeyStops: 500,
  jsonBytes: 2 * MEGABYTE,
  importBytes: 50 * MEGABYTE,
  importRows: 200_000,
  pictureBytes: 15 * MEGABYTE,
  picturePixels: 50_000_000,
  pageSize: 200,
} as const;
