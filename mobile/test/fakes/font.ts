export const useFonts = (): [boolean, null] => [true, null];
export const isLoaded = (): boolean => true;
export const loadAsync = async (): Promise<void> => {};
