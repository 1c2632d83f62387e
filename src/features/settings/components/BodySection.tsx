import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { DisclosureRow } from '../../../components/lists/DisclosureRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useServices } from '../../../hooks/useServices';
import { formatDecimalInput } from '../../../utils/numberFormats';
import { StrideSheet } from '../../preferences/components/StrideSheet';
import { WeightSheet } from '../../preferences/components/WeightSheet';
import { useSettings } from '../../preferences/hooks/useSettings';

export function BodySection() {
  const { region } = useServices();
  const { weightKg, strideCm } = useSettings();
  const [openSheetName, setOpenSheetName] = useState<'weight' | 'stride' | null>(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <TitledSection title="Body">
      <ListGroup>
        <DisclosureRow
          title="Body weight"
          icon={Weight}
          iconColor={ACCENT_COLORS.blue}
          value={weightKg === null ? 'Not set' : `${formatDecimalInput(weightKg, region)} kg`}
          onPress={() => setOpenSheetName('weight')}
        />
        <DisclosureRow
          title="Stride length"
          icon={Ruler}
          iconColor={ACCENT_COLORS.green}
          value={`${strideCm} cm`}
          onPress={() => setOpenSheetName('stride')}
        />
      </ListGroup>
      {openSheetName === 'weight' && <WeightSheet onClose={closeSheet} />}
      {openSheetName === 'stride' && <StrideSheet onClose={closeSheet} />}
    </TitledSection>
  );
}
