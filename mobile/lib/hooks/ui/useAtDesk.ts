import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

/** Wide enough for two panes beside the tabs. */
export const useAtDesk = (): boolean => useWindowDimensions().width >= size.desk;
