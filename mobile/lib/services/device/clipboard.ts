import { setStringAsync } from 'expo-clipboard';

/** False if a browser would not allow it. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
