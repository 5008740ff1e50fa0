import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../src/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Panel from './Panel';

type Props = {
    icon: IconName;
    tone?: Tone;
    title: string;
    /** What will appear here, or what to do next. */
    message?: string;
    children?: ReactNode;
};

export default function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
    return (
        <Panel style={styles.panel}>
            <IconTile icon={icon} tone={tone} />
            <AppText variant="heading" isCentered>
                {title}
            </AppText>
            {message ? <AppText isCentered>{message}</AppText> : null}
            {children}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { alignItems: 'center', paddingVertical: spacing.xxl },
});
