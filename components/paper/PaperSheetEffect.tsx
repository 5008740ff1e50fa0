import { useEffect, type ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import { usePaperSheet } from '../../hooks/use-paper-sheet';
import { useToday } from '../../hooks/use-server-time';
import { getPaperSheet } from '../../src/services/oversightApi';
import { queryClient } from '../../src/services/queryClient';

function SheetSyncEffect(): ReactNode {
    const today = useToday();
    usePaperSheet();
    useEffect(() => {
        // A persisted query never expires, so each earlier day's sheet would stay on the device.
        queryClient.removeQueries({ queryKey: [getPaperSheet.path], type: 'inactive' });
    }, [today]);
    return null;
}

/** Keeps today's sheet on an admin's device, so that it is there before the network fails. */
export default function PaperSheetEffect(): ReactNode {
    return useIdentity().user.role === 'admin' && <SheetSyncEffect />;
}
