import {
    useNavigation,
    useRoute,
    type NavigationProp,
    type RouteProp,
} from '@react-navigation/native';
import { dateSchema } from '../contract/fields';
import { useToday } from './use-server-time';

type DatedScreen = { screen: { date?: string } | undefined };

/** The screen's `date` parameter, which a reload keeps. It is today if missing or mistyped. */
export function useDateParam(): [date: string, setDate: (date: string) => void] {
    const today = useToday();
    const { params } = useRoute<RouteProp<DatedScreen>>();
    const navigation = useNavigation<NavigationProp<DatedScreen>>();
    return [
        dateSchema.safeParse(params?.date).data ?? today,
        (date) => navigation.setParams({ date }),
    ];
}
