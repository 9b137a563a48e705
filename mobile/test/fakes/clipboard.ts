export const setStringAsync = async (): Promise<boolean> => true;
