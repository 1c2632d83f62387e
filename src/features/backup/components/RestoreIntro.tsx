import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { EmptyState } from '../../../components/states/EmptyState';
import { SUMMARY_ROWS } from './summaryRows';

const SMALL_ICONS = [
  SUMMARY_ROWS.dailySteps,
  SUMMARY_ROWS.expenses,
  SUMMARY_ROWS.clothingItems,
  SUMMARY_ROWS.workouts,
];

export function RestoreIntro() {
  return (
    <EmptyState
      icon={ArchiveRestore}
      smallIcons={SMALL_ICONS}
      title="Pick up where you left off"
      message="Choose a Cloverpace backup (.zip) or export (.json) to see what's in it before anything changes."
    />
  );
}
