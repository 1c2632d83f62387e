import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import type { RestorePlan } from '../types';
import { ComparisonTable } from './ComparisonTable';
import { RestoreFileCard } from './RestoreFileCard';

interface RestoreReviewProps {
  plan: RestorePlan;
  hasDeviceData: boolean;
}

/** Shows what a valid file holds and what restoring it would change. */
export function RestoreReview({ plan, hasDeviceData }: RestoreReviewProps) {
  const { region } = useServices();
  const { fileSummary, missingPhotoCount } = plan;
  const keptPhotoCount = fileSummary.clothingItems - fileSummary.photos - missingPhotoCount;

  function formatItemCount(itemCount: number): string {
    return `${formatNumber(itemCount, region)} ${pluralizeNoun(itemCount, 'item')}`;
  }

  return (
    <>
      <RestoreFileCard plan={plan} />
      <ComparisonTable plan={plan} />
      {keptPhotoCount > 0 && (
        <Notice
          tone="action"
          icon={Images}
          title={`${formatItemCount(keptPhotoCount)} will keep the photo that is already on this phone.`}
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          icon={ImageOff}
          title={`${formatItemCount(missingPhotoCount)} will have no photo. You can add photos in Wardrobe.`}
        />
      )}
      {hasDeviceData && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Restoring replaces everything in Cloverpace, including budgets, outfits, goals and settings."
        />
      )}
    </>
  );
}
