import { inviteEndpoints, MAX_INVITE_BATCH_SIZE, type IssuedInvite } from '../../contract/invites';
import type { EndpointInput } from '../../contract/endpoint';
import { bindEndpoint } from './httpClient';

export const getInviteOverview = bindEndpoint(inviteEndpoints.getInviteOverview);
export const createRoleInvite = bindEndpoint(inviteEndpoints.createRoleInvite);
export const revokeInvite = bindEndpoint(inviteEndpoints.revokeInvite);
export const revokePersonalInvites = bindEndpoint(inviteEndpoints.revokePersonalInvites);
export const listJoinRequests = bindEndpoint(inviteEndpoints.listJoinRequests);
export const decideJoinRequest = bindEndpoint(inviteEndpoints.decideJoinRequest);
export const redeemInvite = bindEndpoint(inviteEndpoints.redeemInvite);
export const getMembership = bindEndpoint(inviteEndpoints.getMembership);

const inviteBatch = bindEndpoint(inviteEndpoints.invitePeople);

/** Splits a whole school into batches that each finish well inside the request timeout. */
export async function invitePeople(
    request: EndpointInput<typeof inviteEndpoints.invitePeople>,
): Promise<IssuedInvite[]> {
    const invites: IssuedInvite[] = [];
    for (let index = 0; index < request.userIds.length; index += MAX_INVITE_BATCH_SIZE) {
        const userIds = request.userIds.slice(index, index + MAX_INVITE_BATCH_SIZE);
        invites.push(...(await inviteBatch({ ...request, userIds })));
    }
    return invites;
}
