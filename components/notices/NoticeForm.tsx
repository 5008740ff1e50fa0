import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ApiError } from '../../contract/errors';
import {
    noticeContentSchema,
    type AudienceOption,
    type NoticeContent,
    type SentNotice,
} from '../../contract/notices';
import { useApiForm } from '../../hooks/use-api-form';
import { replaceScreen } from '../../src/navigation/navigate';
import { sendNotice } from '../../src/services/noticesApi';
import FormScreen from '../layout/FormScreen';
import LengthCounter from '../messages/LengthCounter';
import FormTextField from '../ui/FormTextField';
import Panel from '../ui/Panel';
import AudienceFields from './AudienceFields';
import SentNoticesPanel from './SentNoticesPanel';

type Props = { options: AudienceOption[]; studentId: string | null };

export default function NoticeForm({ options, studentId }: Props): ReactNode {
    const [noticeId, setNoticeId] = useState<string>(randomUUID);

    /** The id is kept after a lost reply, so that sending again cannot alert anyone twice. */
    function saveNotice(content: NoticeContent): Promise<SentNotice> {
        return sendNotice({ ...content, noticeId }).catch((error: unknown) => {
            if (error instanceof ApiError && error.code === 'conflict') setNoticeId(randomUUID());
            throw error;
        });
    }

    const form = useApiForm({
        schema: noticeContentSchema,
        defaultValues: {
            audience: studentId ? 'student' : 'class',
            studentId,
            classId: null,
            routeId: null,
            body: '',
        },
        save: saveNotice,
        onSaved: ({ id }) => replaceScreen('SentNotice', { noticeId: id }),
    });
    const [audience, body] = useWatch({ control: form.control, name: ['audience', 'body'] });

    return (
        <FormScreen
            title="Alert parents"
            form={form}
            submitLabel={audience === 'school' ? 'Send to the whole school' : 'Send notice'}
        >
            <Panel>
                <AudienceFields control={form.control} options={options} />
                <FormTextField
                    control={form.control}
                    name="body"
                    label="Notice"
                    placeholder="Pickup moves to the Garden gate today."
                    multiline
                />
                <LengthCounter length={body.trim().length} />
            </Panel>
            <SentNoticesPanel />
        </FormScreen>
    );
}
