import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../contract/text';
import { useBulkPhotoUpload } from '../../hooks/use-bulk-photo-upload';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import type { PhotoMatching } from '../../src/utils/photoMatching';
import ProgressMeter from '../setup/ProgressMeter';
import AppButton from '../ui/AppButton';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import DataList from '../ui/DataList';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

type Props = { matching: PhotoMatching; onClose: () => void };

/** The chosen files: how many match, the upload's progress, and each file that is left out. */
export default function PhotoBatch({ matching, onClose }: Props): ReactNode {
    const { matches } = matching;
    const { start, stop, isRunning, processedCount, failures } = useBulkPhotoUpload(matches);
    useDiscardGuard(isRunning);
    const problems = [...failures, ...matching.problems];
    const replacedCount = matches.filter(({ student }) => student.photoUrl).length;
    const hasStarted = isRunning || processedCount > 0;
    const canStart = !isRunning && processedCount < matches.length;

    const summary = (
        <Panel title={`${formatCount(matches.length, 'photo matches', 'photos match')} a student`}>
            {!hasStarted && replacedCount > 0 && (
                <AppText>{`${formatCount(replacedCount, 'existing photo')} will be replaced.`}</AppText>
            )}
            {hasStarted && (
                <>
                    <ProgressMeter
                        label="Upload progress"
                        fraction={processedCount / matches.length}
                    />
                    <AppText variant="strong">{`${processedCount - failures.length} of ${matches.length} saved`}</AppText>
                </>
            )}
            {problems.length > 0 && (
                <Callout
                    tone="warning"
                    title={`${formatCount(problems.length, 'file is', 'files are')} left out`}
                    message="The list below says why."
                />
            )}
            {canStart && (
                <AppButton
                    label={
                        hasStarted ? 'Continue' : `Upload ${formatCount(matches.length, 'photo')}`
                    }
                    icon="upload"
                    onPress={start}
                />
            )}
            {isRunning ? (
                <AppButton label="Pause" icon="pause" variant="outline" onPress={stop} />
            ) : (
                <AppButton label="Choose other files" variant="outline" onPress={onClose} />
            )}
        </Panel>
    );

    return (
        <DataList
            header={summary}
            items={problems}
            getKey={({ file }) => file.uri}
            renderRow={({ file, cause }) => (
                <ListRow icon="image-off" title={file.fileName} subtitle={cause} />
            )}
            emptyState={<View />}
        />
    );
}
