import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../src/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

const ICON_BY_TONE: Record<Tone, IconName> = {
    neutral: 'information',
    info: 'information',
    success: 'check-circle',
    warning: 'alert',
    danger: 'alert-octagon',
};

type Props = {
    tone: Tone;
    title?: string;
    message?: string;
    messageLineCount?: number;
    icon?: IconName;
    /** A button, beside the text where there is room and under it elsewhere. */
    action?: ReactNode;
    children?: ReactNode;
};

export default function Callout({
    tone,
    title,
    message,
    messageLineCount,
    icon,
    action,
    children,
}: Props): ReactNode {
    const { foreground, background } = tones[tone];
    return (
        <View
            style={[styles.callout, { backgroundColor: background }]}
            role={tone === 'danger' ? 'alert' : undefined}
        >
            <View style={styles.main}>
                <View style={styles.summary}>
                    <Icon name={icon ?? ICON_BY_TONE[tone]} color={foreground} />
                    <View style={styles.text}>
                        {title ? (
                            <AppText variant="strong" color={foreground}>
                                {title}
                            </AppText>
                        ) : null}
                        {message ? (
                            <AppText
                                color={foreground}
                                numberOfLines={messageLineCount}
                                style={styles.message}
                            >
                                {message}
                            </AppText>
                        ) : null}
                    </View>
                </View>
                {action ? <View style={styles.action}>{action}</View> : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    callout: {
        alignSelf: 'stretch',
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.control,
    },
    main: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    summary: { flexDirection: 'row', flexGrow: 20, flexShrink: 1, flexBasis: 360, gap: spacing.sm },
    action: { flexGrow: 1, flexShrink: 1 },
    text: { flex: 1 },
    message: { fontSize: 14, fontWeight: '500' },
});
