import type { ReactNode } from 'react';
import type { StudentDay } from '../../contract/student-day';
import { joinDetails } from '../../contract/text';
import CallButton from '../messages/CallButton';
import MessageGuardianButton from '../messages/MessageGuardianButton';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import WrapRow from '../ui/WrapRow';

type Props = {
    studentId: string;
    /** Null when the student has no pickup today. */
    collectors: StudentDay['collectors'] | null;
    guardians: StudentDay['guardians'];
};

export default function StudentAdults({ studentId, collectors, guardians }: Props): ReactNode {
    return (
        <>
            {collectors && (
                <Panel title="Who may collect today">
                    {collectors.map(({ id, name, relation, photoUrl }) => (
                        <ListRow
                            key={id}
                            title={name}
                            subtitle={relation}
                            leading={<Avatar name={name} photoUrl={photoUrl} />}
                        />
                    ))}
                    {collectors.length === 0 && (
                        <AppText>Nobody may collect this child yet. Ask the office.</AppText>
                    )}
                </Panel>
            )}
            <Panel title="Contact a guardian">
                {guardians.map(({ id, name, relation, phone, photoUrl }) => (
                    <ListRow
                        key={id}
                        title={name}
                        subtitle={joinDetails(relation, phone)}
                        leading={<Avatar name={name} photoUrl={photoUrl} />}
                    >
                        <WrapRow>
                            <CallButton name={name} phone={phone} />
                            <MessageGuardianButton
                                studentId={studentId}
                                guardianId={id}
                                name={name}
                            />
                        </WrapRow>
                    </ListRow>
                ))}
                {guardians.length === 0 && (
                    <AppText>Guardians appear here once the office has linked them.</AppText>
                )}
            </Panel>
        </>
    );
}
