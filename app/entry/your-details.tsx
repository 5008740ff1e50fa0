import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import AccountFooter from '../../components/account/AccountFooter';
import NameAndPhoneFields from '../../components/account/NameAndPhoneFields';
import EntryScreen from '../../components/account/EntryScreen';
import PrivacySwitches from '../../components/account/PrivacySwitches';
import AppButton from '../../components/ui/AppButton';
import { contactDetailsSchema, privacySchema } from '../../contract/profile';
import type { Account, User } from '../../contract/session';
import { useApiForm } from '../../hooks/use-api-form';
import { updatePrivacy, updateProfile } from '../../src/services/profileApi';
import { refreshAccount } from '../../src/services/sessionLifecycle';

const detailsSchema = contactDetailsSchema.extend(privacySchema.shape);

type Props = { account: Account; user: User };

export default function YourDetailsScreen({ account, user }: Props): ReactNode {
    const form = useApiForm({
        schema: detailsSchema,
        defaultValues: {
            // Someone who is not on the roster is known by their address until now.
            name: user.name === account.email ? '' : user.name,
            phone: user.phone ?? '',
            isListed: false,
            sharesPhone: false,
        },
        save: async ({ name, phone, ...privacy }) => {
            await updatePrivacy(privacy);
            await updateProfile({ name, phone });
            await refreshAccount();
        },
    });
    const [isListed, sharesPhone] = useWatch({
        control: form.control,
        name: ['isListed', 'sharesPhone'],
    });
    const school = account.schools.find(({ id }) => id === user.schoolId);
    return (
        <EntryScreen overline={school?.name} title="Your details" isDense>
            <NameAndPhoneFields control={form.control} />
            <PrivacySwitches
                role={user.role}
                privacy={{ isListed, sharesPhone }}
                onChange={form.setValue}
            />
            <AppButton label="Continue" isBusy={form.isSubmitting} onPress={form.submit} />
            <AccountFooter email={account.email} />
        </EntryScreen>
    );
}
