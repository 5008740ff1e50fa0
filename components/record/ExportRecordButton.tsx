import { useState, type ReactNode } from 'react';
import RoundButton from '../ui/RoundButton';
import ExportRecordDialog from './ExportRecordDialog';

type Props = { date: string; studentId?: string };

export default function ExportRecordButton(props: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <RoundButton icon="download" label="Export to CSV" onPress={() => setIsOpen(true)} />
            {isOpen && <ExportRecordDialog {...props} onClose={() => setIsOpen(false)} />}
        </>
    );
}
