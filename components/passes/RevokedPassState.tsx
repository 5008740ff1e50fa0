import type { ReactNode } from 'react';
import EmptyState from '../ui/EmptyState';
import NewPassButton from './NewPassButton';

type Props = { date: string; fetcherId?: string };

export default function RevokedPassState(props: Props): ReactNode {
    return (
        <EmptyState
            icon="qrcode-remove"
            tone="warning"
            title="This pass was cancelled"
            message="Its QR and PIN no longer work."
        >
            <NewPassButton {...props} />
        </EmptyState>
    );
}
