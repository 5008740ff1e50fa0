import { useLiveWardUpdates } from '../../hooks/use-wards';

export default function WardUpdatesEffect(): null {
    useLiveWardUpdates();
    return null;
}
