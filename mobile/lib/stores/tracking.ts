import { create } from 'zustand';

/** Why tracking would not start or a fix could not be stored, until that is over. */
export const useTrackingFault = create<{ fault: string | null }>(() => ({ fault: null }));
