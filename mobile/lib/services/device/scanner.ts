/** A phone's decoder is part of the app. */
export const prepareScanner = (): Promise<void> => Promise.resolve();
