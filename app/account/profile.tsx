import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import NameAndPhoneFields from '../../components/account/NameAndPhoneFields';
import FormScreen from '../../components/layout/FormScreen';
import PhotoField from '../../components/photo/PhotoField';
import Panel from '../../components/ui/Panel';
import { profileEndpoints } from '../../contract/profile';
import { useApiForm } from '../../hooks/use-api-form';
import { useIdentity } from '../../hooks/use-identity';
import { closeScreen } from '../../src/navigation/navigate';
import { updateProfile } from '../../src/services/profileApi';
import { refreshAccount } from '../../src/services/sessionLifecycle';
import { showToast } from '../../src/services/toasts';

export default function ProfileScreen(): ReactNode {
    const { user, school } = useIdentity();
    const form = useApiForm({
        schema: profileEndpoints.updateProfile.input,
        defaultValues: { name: user.name, phone: user.phone ?? '', photoId: undefined },
        save: async (profile) => {
            await updateProfile(profile);
            await refreshAccount();
        },
        onSaved: () => {
            showToast('success', 'Your profile is saved.');
            closeScreen();
        },
    });
    const photoHint =
        user.role === 'guardian'
            ? `Staff at ${school.name} see it when they scan your pass.`
            : undefined;
    return (
        <FormScreen title="Profile" overline="Settings" form={form} submitLabel="Save">
            <Panel>
                <Controller
                    control={form.control}
                    name="photoId"
                    render={({ field }) => (
                        <PhotoField
                            name={user.name}
                            hint={photoHint}
                            savedPhotoUrl={user.photoUrl}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
                <NameAndPhoneFields control={form.control} />
            </Panel>
        </FormScreen>
    );
}
