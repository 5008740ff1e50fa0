import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedPassDay } from '../../contract/passes';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useIdentity } from '../../hooks/use-identity';
import { usePassIssuer } from '../../hooks/use-passes';
import { printSharedPasses } from '../../src/services/passPrinting';
import AppButton from '../ui/AppButton';

type Props = {
    fetcherId: string;
    /** The date from which `days` were listed. */
    date: string;
    days: SharedPassDay[];
    style?: StyleProp<ViewStyle>;
};

export default function PrintPassesButton({ fetcherId, date, days, style }: Props): ReactNode {
    const { school } = useIdentity();
    const issuer = usePassIssuer();
    const print = useApiMutation((printedDays: SharedPassDay[]) =>
        printSharedPasses(issuer, school, { fetcherId, date }, printedDays),
    );
    return (
        <AppButton
            label={days.length > 1 ? `Print all ${days.length} passes` : 'Print'}
            icon="printer"
            variant="outline"
            isBusy={print.isPending}
            onPress={() => print.run(days)}
            style={style}
        />
    );
}
