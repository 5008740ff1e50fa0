import { useWindowDimensions } from 'react-native';
import { sizes } from '../src/theme';

export function useIsDeskWidth(): boolean {
    return useWindowDimensions().width >= sizes.deskBreakpoint;
}
