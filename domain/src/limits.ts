const MEBIBYTE = 1024 * 1024;

/** Every size and count limit of the product. `firestore.rules` repeats the ones that clients can reach. */
export const LIMITS = {
  maxStopsPerTransport: 200,
  maxLinesPerStop: 200,
  /** Keeps one transport within one Firestore commit and one AsyncStorage value. */
  maxLinesPerTransport: 5000,
  maxTransportsPerRequest: 1000,
  maxTransportsPerAssignment: 200,
  maxRequestBytes: 10 * MEBIBYTE,
  maxImportRows: 10_000,

  maxTransportsPerWorkbook: 10_000,
  maxStopsPerWorkbook: 30_000,
  maxPdfsPerArchive: 250,
  maxArchiveBytes: 200 * MEBIBYTE,
  maxImagesPerPdf: 600,
  /** Leaves room for a report's text within the platform's response limit of 32 MB. */
  maxPdfImageBytes: 20 * MEBIBYTE,

  maxFileBytes: 10 * MEBIBYTE,
  maxPhotoBytes: 2 * MEBIBYTE,
  maxPhotoEdgePixels: 1600,
  maxPhotosPerReport: 10,
  maxMediaUrlsPerRequest: 30,

  maxIdLength: 128,
  maxReferenceLength: 64,
  maxNameLength: 120,
  maxRegistrationCodeLength: 40,
  maxPhoneLength: 40,
  maxVehiclePlateLength: 20,
  maxAddressLength: 300,
  maxGoodsDescriptionLength: 200,
  maxNoteLength: 1000,
  /** A stored note is the author's note plus the out-of-order sentence. */
  maxStoredNoteLength: 1100,
  maxChatMessageLength: 2000,
  minIncidentDescriptionLength: 5,
  maxIncidentDescriptionLength: 1000,
  minSignerNameLength: 2,
  maxSignerNameLength: 80,
  minSignaturePoints: 20,
  maxQuantity: 999_999_999,

  incidentHoursAfterCompletion: 72,
  positionRetentionDays: 90,
  unreferencedMediaRetentionDays: 30,
  maxCodeGuessesPerAccountHour: 10,
  maxCodeGuessesPerAddressHour: 50,
} as const;
