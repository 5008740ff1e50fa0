import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IssuedInvite } from '../../contract/invites';
import { useFormatters } from '../../hooks/use-formatters';
import { useIdentity } from '../../hooks/use-identity';
import { printDocument } from '../../src/device/printer';
import { showErrorToast } from '../../src/services/toasts';
import { colors, radii, spacing } from '../../src/theme';
import { renderInviteLetters } from '../../src/utils/inviteLetters';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';

type Props = { invite: IssuedInvite; onClose: () => void };

export default function IssuedInviteDialog({ invite, onClose }: Props): ReactNode {
    const { school } = useIdentity();
    const { formatDateTime } = useFormatters();

    function printLetter(): void {
        printDocument(renderInviteLetters(school, [invite])).catch(showErrorToast);
    }

    return (
        <AppDialog
            title={invite.personName ? `Invite for ${invite.personName}` : 'New invite code'}
            onDismiss={onClose}
            actions={
                <>
                    <AppButton
                        label="Print letter"
                        icon="printer"
                        variant="outline"
                        onPress={printLetter}
                    />
                    <AppButton label="Done" onPress={onClose} />
                </>
            }
        >
            <View style={styles.codeFrame}>
                <AppText variant="overline" color={colors.goldGlow} isCentered>
                    {`${ROLE_LABELS[invite.role]} invite code`}
                </AppText>
                <AppText
                    variant="title"
                    color={colors.white}
                    isCentered
                    selectable
                    testID="invite-code"
                    style={styles.code}
                >
                    {invite.code}
                </AppText>
            </View>
            {invite.mailedTo !== null && (
                <Callout tone="success" message={`E-mailed to ${invite.mailedTo}`} />
            )}
            <AppText>
                {`It works once, until ${formatDateTime(invite.expiresAt)}. It cannot be shown again after you close this.`}
            </AppText>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    codeFrame: {
        gap: spacing.xs,
        paddingVertical: spacing.lg,
        borderRadius: radii.control,
        backgroundColor: colors.navy,
    },
    code: { fontVariant: ['tabular-nums'] },
});
