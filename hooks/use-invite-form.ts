import type { EndpointOutput } from '../contract/endpoint';
import { inviteEndpoints } from '../contract/invites';
import { redeemInvite } from '../src/services/invitesApi';
import { refreshAccount } from '../src/services/sessionLifecycle';
import { useApiForm, type ApiForm } from './use-api-form';

type Redemption = EndpointOutput<typeof inviteEndpoints.redeemInvite>;

export type InviteForm = ApiForm<{ code: string }>;

export function useInviteForm(onRedeemed: (redemption: Redemption) => void): InviteForm {
    const form: InviteForm = useApiForm({
        schema: inviteEndpoints.redeemInvite.input,
        defaultValues: { code: '' },
        save: async (input) => {
            const redemption = await redeemInvite(input);
            await refreshAccount();
            return redemption;
        },
        onSaved: (redemption) => {
            form.reset({ code: '' });
            onRedeemed(redemption);
        },
    });
    return form;
}
