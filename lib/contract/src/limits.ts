const megabyte = 1024 * 1024;

export const limits = {
  jsonBytes: megabyte,
  jsonValues: 30_000,
  orderLines: 50,
  patientRefLength: 40,
  pageSize: 200,
  searchLength: 100,
  ordersAtOnce: 200,
  fileBytes: 1024 * megabyte,
  photoBytes: 50 * megabyte,
  photoPixels: 200_000_000,
  commentPhotos: 5,
  scanFiles: 50,
  zipEntries: 500,
  zipUnpackedBytes: 2048 * megabyte,
  importBytes: 10 * megabyte,
  importRows: 20_000,
  importColumns: 200,
  importUnpackedBytes: 64 * megabyte,
  ownNumber: 999_999_999,
  reportYears: 10,
  stages: 100,
  closedDates: 1000,
  boardDepth: 5000,
} as const;

/** What a form, the server and an import all say past a limit. */
export const pastLimit = {
  orderLines: `An order has at most ${limits.orderLines} lines.`,
  stages: `A lab has at most ${limits.stages} stages.`,
};

/** A byte limit as a refusal names it, such as "50 MB". */
export function limitInWords(bytes: number): string {
  return bytes >= 1024 * megabyte ? `${bytes / 1024 / megabyte} GB` : `${bytes / megabyte} MB`;
}
