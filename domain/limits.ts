const MB = 1024 * 1024;

export const LIMITS = {
  orderLines: 200,
  nameLength: 200,
  textLength: 4_000,
  quantity: 10_000_000,
  /** In minor units. Sums of many such amounts stay exact in a JavaScript number. */
  amount: 1_000_000_000_000,
  approvalSteps: 10,
  cardAttemptsPerOrder: 20,
  invoicesSettledAtOnce: 100,
  invoicesExported: 20_000,
  uploadBytes: 25 * MB,
  imagePixels: 100_000_000,
  /** For a template's images, and again for a line's photos. Printing holds them all in memory. */
  artworkImageBytes: 250 * MB,
  unpackedWorkbookBytes: 200 * MB,
  importRows: 20_000,
  sheetColumns: 200,
  templatePages: 16,
  templateElements: 300,
  campaignLocations: 5_000,
  campaignItems: 50,
  passwordResetsPerHour: 5,
  uploadsPerHour: 2_000,
} as const;
