import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkedGuardian } from '../../contract/students';
import { openScreen } from '../../src/navigation/navigate';
import { unlinkGuardian } from '../../src/services/studentsApi';
import { colors, radii, spacing } from '../../src/theme';
import { CUSTODY_LABELS } from '../../src/utils/custodyLabels';
import InviteButton from '../invites/InviteButton';
import ConfirmedActionButton from '../ui/ConfirmedActionButton';
import PersonSummary from '../office/PersonSummary';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import TonePill from '../ui/TonePill';
import WrapRow from '../ui/WrapRow';
import EditLinkDialog from './EditLinkDialog';

const ACCESS_PILLS: Record<LinkedGuardian['access'], ComponentProps<typeof TonePill>> = {
    collects: { label: 'May collect', icon: 'check-circle', tone: 'success' },
    view_only: { label: CUSTODY_LABELS.view_only, icon: 'eye', tone: 'danger' },
    barred: { label: CUSTODY_LABELS.barred, icon: 'cancel', tone: 'danger' },
    deactivated: { label: 'Deactivated', icon: 'account-off', tone: 'neutral' },
};

type Props = { guardian: LinkedGuardian; studentName: string };

export default function GuardianCard({ guardian, studentName }: Props): ReactNode {
    const { studentId, guardianId, name, relation, access } = guardian;
    const [isEditing, setIsEditing] = useState(false);
    const isInvitable = !guardian.hasJoined && (access === 'collects' || access === 'view_only');
    return (
        <View style={styles.card}>
            <PersonSummary
                person={guardian}
                subtitle={guardian.primary ? `${relation} · Primary contact` : relation}
                onPress={() => openScreen('Person', { userId: guardianId })}
            >
                {guardian.phone ? <AppText variant="caption">{guardian.phone}</AppText> : null}
            </PersonSummary>
            <WrapRow>
                <TonePill {...ACCESS_PILLS[access]} />
                {isInvitable && <TonePill label="Not joined" icon="email-outline" tone="info" />}
            </WrapRow>
            <WrapRow>
                {isInvitable && <InviteButton userId={guardianId} name={name} />}
                {access !== 'deactivated' && (
                    <AppButton
                        label="Edit link"
                        accessibilityLabel={`Edit link to ${name}`}
                        variant="outline"
                        size="compact"
                        onPress={() => setIsEditing(true)}
                    />
                )}
                <ConfirmedActionButton
                    label="Unlink"
                    accessibilityLabel={`Unlink ${name}`}
                    size="compact"
                    confirmation={{
                        title: `Unlink ${name}?`,
                        message: `They can no longer see or collect ${studentName}. The pickups that they arranged and the fetchers that they approved for this child end too.`,
                        confirmLabel: 'Unlink',
                        isDestructive: true,
                    }}
                    action={() => unlinkGuardian({ studentId, guardianId })}
                />
            </WrapRow>
            {isEditing && (
                <EditLinkDialog guardian={guardian} onClose={() => setIsEditing(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.tile,
        backgroundColor: colors.inset,
    },
});
