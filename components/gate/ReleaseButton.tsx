import { useEffect, useState, type ReactNode } from 'react';
import { ApiError } from '../../contract/errors';
import { formatList } from '../../contract/text';
import { isEarlySignOut, type MatchCard } from '../../contract/verification';
import { useApiMutation } from '../../hooks/use-api-mutation';
import type { GateNotice } from '../../hooks/use-code-check';
import { releasePickups } from '../../src/services/verificationApi';
import { useGateStore } from '../../src/state/gateStore';
import { colors } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import ReasonDialog from '../ui/ReasonDialog';

/** Release appears where Check was, so the second tap of a double tap must not reach it. */
const ENABLE_DELAY_MS = 500;

const EARLY_SIGN_OUT_REASONS = ['Appointment', 'Unwell', 'Family reasons', 'Clock-in was missed'];

type Props = { card: MatchCard; pickupIds: string[]; onClose: (notice: GateNotice) => void };

function formatReleaseLabel(selectedCount: number, wardCount: number): string {
    if (wardCount === 1 || selectedCount === 0) return 'Release';
    if (selectedCount < wardCount) return `Release ${selectedCount} of ${wardCount}`;
    return wardCount === 2 ? 'Release both' : `Release all ${wardCount}`;
}

export default function ReleaseButton({ card, pickupIds, onClose }: Props): ReactNode {
    const teamId = useGateStore((state) => state.teamId);
    const [isAskingReason, setIsAskingReason] = useState(false);
    const [isEnabled, setIsEnabled] = useState(false);
    const { verificationId, holder } = card;
    const wards = card.wards.filter(({ pickup }) => pickupIds.includes(pickup.id));
    const earlyWards = wards.filter(({ pickup }) => isEarlySignOut(pickup.status));
    const names = formatList(wards.map(({ studentName }) => studentName));

    useEffect(() => {
        const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    async function releaseWards(earlySignOutReason: string | undefined): Promise<void> {
        try {
            await releasePickups({ verificationId, pickupIds, earlySignOutReason, teamId });
        } catch (error) {
            const isRefused = error instanceof ApiError && error.code === 'conflict';
            if (!isRefused) throw error;
            return onClose({ tone: 'danger', title: 'Not released', message: error.message });
        }
        onClose({
            tone: 'success',
            title: 'Released',
            message: `${names} left with ${holder.name}.`,
        });
    }

    const release = useApiMutation(releaseWards);
    return (
        <>
            {/* A ticked sibling's row may be scrolled out of view. */}
            {card.wards.length > 1 && (
                <AppText variant="caption" color={colors.navy} isCentered>
                    {names || 'Tick who is leaving'}
                </AppText>
            )}
            <AppButton
                label={formatReleaseLabel(wards.length, card.wards.length)}
                icon="check-circle"
                variant="success"
                size="gate"
                isBusy={release.isPending}
                isDisabled={!isEnabled || wards.length === 0}
                onPress={() =>
                    earlyWards.length > 0 ? setIsAskingReason(true) : release.run(undefined)
                }
            />
            {isAskingReason && (
                <ReasonDialog
                    title="Early sign-out"
                    message={`Not yet awaiting pickup: ${formatList(earlyWards.map(({ studentName }) => studentName))}. The reason goes on the record.`}
                    suggestions={EARLY_SIGN_OUT_REASONS}
                    submitLabel="Sign out and release"
                    save={releaseWards}
                    onClose={() => setIsAskingReason(false)}
                />
            )}
        </>
    );
}
