import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Panel from '../ui/Panel';

type Props = {
    person: { name: string; photoUrl: string | null };
    /** Pills, shown under the name. */
    status: ReactNode;
    facts: { label: string; value: string | null; isFullWidth?: boolean }[];
};

/** The head of a student's or an adult's record. */
export default function ProfilePanel({ person, status, facts }: Props): ReactNode {
    return (
        <Panel>
            <View style={styles.identity}>
                <Avatar name={person.name} photoUrl={person.photoUrl} size={72} />
                <View style={styles.name}>
                    <AppText variant="title" maxFontSizeMultiplier={1.5}>
                        {person.name}
                    </AppText>
                    {status}
                </View>
            </View>
            <View style={styles.facts}>
                {facts.map(({ label, value, isFullWidth }) => (
                    <View key={label} style={[styles.fact, isFullWidth && styles.fullWidthFact]}>
                        <AppText variant="overline">{label}</AppText>
                        <AppText variant={value ? 'strong' : 'body'} selectable>
                            {value || 'None'}
                        </AppText>
                    </View>
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    name: { flex: 1, gap: spacing.xs },
    facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    fact: { flexGrow: 1, flexBasis: '40%' },
    fullWidthFact: { flexBasis: '100%' },
});
