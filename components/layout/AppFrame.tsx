import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import EmptyState from '../ui/EmptyState';

type Props = { children: ReactNode };

function renderCrash({ resetErrorBoundary }: FallbackProps): ReactNode {
    return (
        <View style={styles.crash}>
            <EmptyState
                icon="alert"
                tone="danger"
                title="This screen could not be shown"
                message="Nothing that you saved is lost."
            >
                <AppButton label="Try again" onPress={resetErrorBoundary} />
            </EmptyState>
        </View>
    );
}

/** Keeps every screen and dialog clear of the status bar and the keyboard. */
export default function AppFrame({ children }: Props): ReactNode {
    return (
        // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <StatusBar style="light" />
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
                <ErrorBoundary fallbackRender={renderCrash}>{children}</ErrorBoundary>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.navy },
    crash: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
