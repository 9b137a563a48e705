import { create } from 'zustand';

/** Why the system would not start tracking, until it does. */
export const useTrackingFault = create<{ fault: string | null }>(() => ({ fault: null }));
