import { useAlarmNews } from './useAlarmNews';

export const useOpenAlarmCount = (): number => useAlarmNews().data?.live.length ?? 0;
