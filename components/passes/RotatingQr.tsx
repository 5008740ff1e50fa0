import type { ReactNode } from 'react';
import { QR_PERIOD_MS, type RotatingCode } from '../../contract/passes';
import { useServerTime } from '../../hooks/use-server-time';
import Callout from '../ui/Callout';
import PassQr from './PassQr';
import QrCountdown from './QrCountdown';

type Props = { codes: RotatingCode[] };

/** Shows each of `codes` in its own period, by the server's clock. */
export default function RotatingQr({ codes }: Props): ReactNode {
    const periodEnd = useServerTime(QR_PERIOD_MS) + QR_PERIOD_MS;
    const current = codes.find(({ expiresAt }) => Date.parse(expiresAt) === periodEnd);
    if (!current) {
        return (
            <Callout
                tone="warning"
                icon="cloud-off-outline"
                title="Connect to refresh your QR"
                message="Until then, give your PIN at the gate."
            />
        );
    }
    return (
        <>
            <PassQr code={current.code} heightFraction={0.42} />
            <QrCountdown />
        </>
    );
}
