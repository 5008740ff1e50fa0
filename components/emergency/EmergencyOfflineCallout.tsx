import type { ReactNode } from 'react';
import { useIdentity } from '../../hooks/use-identity';
import CallButton from '../messages/CallButton';
import Callout from '../ui/Callout';

type Props = { title: string };

/** An emergency is never queued, so with no signal the office has to act instead. */
export default function EmergencyOfflineCallout({ title }: Props): ReactNode {
    const { officePhone } = useIdentity().school;
    return (
        <Callout
            tone="warning"
            icon="cloud-off-outline"
            title={title}
            message="If it cannot wait, ask the office to do it."
        >
            <CallButton name="the office" label="Call the office" phone={officePhone} />
        </Callout>
    );
}
