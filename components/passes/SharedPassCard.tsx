import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareViewImage } from '../../src/device/view-sharing';
import { showErrorToast } from '../../src/services/toasts';
import { spacing } from '../../src/theme';
import type { SharedPassText } from '../../src/utils/passSheet';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import HiddenPin from './HiddenPin';
import PassQr from './PassQr';

type Props = {
    pass: { id: string; code: string };
    text: SharedPassText;
    /** Reveals the PIN, then offers a picture of the card through the share sheet. */
    isSharing: boolean;
    onShareEnd: () => void;
};

export default function SharedPassCard({ pass, text, isSharing, onShareEnd }: Props): ReactNode {
    const cardRef = useRef<View>(null);

    const shareCard = useEffectEvent(() => {
        shareViewImage(cardRef, 'Pickup pass').catch(showErrorToast).finally(onShareEnd);
    });
    // An effect, because the picture must be taken after the PIN has been drawn.
    useEffect(() => {
        if (isSharing) shareCard();
    }, [isSharing]);

    return (
        <View ref={cardRef} collapsable={false}>
            <Panel style={styles.card}>
                <View>
                    <AppText variant="overline" isCentered>
                        {text.schoolName}
                    </AppText>
                    <AppText variant="title" isCentered>
                        {text.fetcherName}
                    </AppText>
                    <AppText variant="strong" isCentered>
                        {text.date}
                    </AppText>
                </View>
                <PassQr code={pass.code} heightFraction={0.32} />
                <HiddenPin key={pass.id} passId={pass.id} isForcedVisible={isSharing} />
                <AppText
                    variant="caption"
                    isCentered
                >{`${text.students}. ${text.validity}`}</AppText>
            </Panel>
        </View>
    );
}

const styles = StyleSheet.create({
    // In a browser, the capture would paint a shadow inside the card.
    card: { gap: spacing.sm, boxShadow: 'none' },
});
