import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscardChanges } from '../../../components/overlays/requestConfirmation';
import { BusyStep } from '../components/BusyStep';
import { IntroStep } from '../components/IntroStep';
import { PreviewStep } from '../components/PreviewStep';
import { QuestionStep } from '../components/QuestionStep';
import { RejectedStep } from '../components/RejectedStep';
import { ResultStep } from '../components/ResultStep';
import { useImportFlow } from '../hooks/useImportFlow';
import { useImportPlan } from '../hooks/useImportPlan';
import { DEFAULT_IMPORT_OPTIONS } from '../service/createImportPlan';

export function CsvImportScreen() {
  const navigation = useNavigation();
  const { step, isImporting, chooseFile, startImport, restartFlow } = useImportFlow();
  const { plan, options } = useImportPlan();

  usePreventRemove(options !== DEFAULT_IMPORT_OPTIONS && !isImporting, async ({ data }) => {
    if (await confirmDiscardChanges()) navigation.dispatch(data.action);
  });

  if (isImporting) return <BusyStep title="Adding your expenses" />;
  if (step.name === 'reading') return <BusyStep title="Reading your file" />;
  if (step.name === 'rejected') {
    return <RejectedStep error={step.error} onChooseFile={chooseFile} />;
  }
  if (step.name === 'finished') return <ResultStep plan={step.plan} onUndone={restartFlow} />;
  if (!plan) return <IntroStep onChooseFile={chooseFile} />;
  if (plan.question) {
    return (
      <QuestionStep key={plan.question.field} question={plan.question} onChooseFile={chooseFile} />
    );
  }
  return <PreviewStep plan={plan} onImport={() => startImport(plan)} onChooseFile={chooseFile} />;
}
