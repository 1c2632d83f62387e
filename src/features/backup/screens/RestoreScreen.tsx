import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import type { StackScreenProps } from '../../../types/routes';
import { ProgressDialog } from '../components/ProgressDialog';
import { RejectedFileMessage } from '../components/RejectedFileMessage';
import { RestoreIntro } from '../components/RestoreIntro';
import { RestoreReview } from '../components/RestoreReview';
import { useRestoreFlow } from '../hooks/useRestoreFlow';

export function RestoreScreen({ route }: StackScreenProps<'Restore'>) {
  const { step, hasDeviceData, progress, chooseFile, startRestore } = useRestoreFlow(
    route.params.isFirstLaunch,
  );
  const chooseLabel = step.name === 'intro' ? 'Choose a file' : 'Choose another file';

  const footer =
    step.name === 'review' ? (
      <>
        <Button label="Restore" onPress={() => startRestore(step.plan)} />
        <Button label={chooseLabel} variant="text" size="small" onPress={chooseFile} />
      </>
    ) : (
      <>
        <Button label={chooseLabel} icon={FolderOpen} onPress={chooseFile} />
        <DoubleTapGuard />
      </>
    );

  return (
    <Screen header={<StackHeader title="Restore from a file" />} footer={footer}>
      <ScreenScrollView>
        {step.name === 'intro' && <RestoreIntro />}
        {step.name === 'rejected' && <RejectedFileMessage {...step.error} />}
        {step.name === 'review' && <RestoreReview plan={step.plan} hasDeviceData={hasDeviceData} />}
      </ScreenScrollView>
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}
