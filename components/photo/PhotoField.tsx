import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoChange } from '../../contract/photos';
import { usePhotoUpload } from '../../hooks/use-photo-upload';
import { captureImage, pickLibraryImage } from '../../src/device/photos/pickImage';
import { buildPhotoUrl } from '../../src/services/photosApi';
import { colors, spacing } from '../../src/theme';
import AppButton from '../ui/AppButton';
import AppDialog from '../ui/AppDialog';
import Avatar from '../ui/Avatar';
import FieldFrame, { type FieldFrameProps } from '../ui/FieldFrame';
import WrapRow from '../ui/WrapRow';

type Props = Partial<FieldFrameProps> & {
    /** The person's name, for the initials that stand in for a photo. */
    name: string;
    /** The photo on the saved record, if there is one. */
    savedPhotoUrl?: string | null;
    value: PhotoChange;
    onChange: (photoId: string | null) => void;
};

/** Uploads a photo at once and gives the form its id. Saving the form attaches it. */
export default function PhotoField({
    label = 'Photo',
    hint,
    error,
    name,
    savedPhotoUrl,
    value,
    onChange,
}: Props): ReactNode {
    const upload = usePhotoUpload(onChange);
    const photoUrl = value === undefined ? savedPhotoUrl : value && buildPhotoUrl(value);
    return (
        <FieldFrame label={label} hint={hint} error={upload.errorMessage ?? error}>
            <View style={styles.row}>
                <Avatar name={name.trim() || '?'} photoUrl={photoUrl} size={88} />
                <WrapRow style={styles.actions}>
                    <AppButton
                        label="Choose photo"
                        icon="image"
                        variant="outline"
                        size="compact"
                        onPress={() => upload.start(pickLibraryImage)}
                    />
                    <AppButton
                        label="Take photo"
                        icon="camera"
                        variant="outline"
                        size="compact"
                        onPress={() => upload.start(captureImage)}
                    />
                    {photoUrl ? (
                        <AppButton
                            label="Remove photo"
                            variant="text"
                            size="compact"
                            onPress={() => onChange(null)}
                        />
                    ) : null}
                </WrapRow>
            </View>
            {/* Modal, so that the form cannot be saved without the photo that is on its way. */}
            {upload.isUploading && (
                <AppDialog
                    title="Uploading the photo…"
                    onDismiss={upload.cancel}
                    actions={<AppButton label="Cancel" variant="text" onPress={upload.cancel} />}
                >
                    <ActivityIndicator size="large" color={colors.navy} aria-label="Uploading" />
                </AppDialog>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    actions: { flex: 1 },
});
