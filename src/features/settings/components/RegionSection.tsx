import Banknote from 'lucide-react-native/icons/banknote';
import Earth from 'lucide-react-native/icons/earth';
import { useState } from 'react';
import { DisclosureRow } from '../../../components/lists/DisclosureRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useSettings } from '../../preferences/hooks/useSettings';
import { CurrencySheet } from './CurrencySheet';
import { HEMISPHERE_OPTIONS, HemisphereSheet } from './HemisphereSheet';

export function RegionSection() {
  const { currency, hemisphere } = useSettings();
  const [openSheetName, setOpenSheetName] = useState<'currency' | 'hemisphere' | null>(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <TitledSection title="Region">
      <ListGroup>
        <DisclosureRow
          title="Currency symbol"
          icon={Banknote}
          iconColor={ACCENT_COLORS.amber}
          value={currency}
          onPress={() => setOpenSheetName('currency')}
        />
        <DisclosureRow
          title="Seasons"
          icon={Earth}
          iconColor={ACCENT_COLORS.cyan}
          value={HEMISPHERE_OPTIONS.find(option => option.value === hemisphere)?.label}
          onPress={() => setOpenSheetName('hemisphere')}
        />
      </ListGroup>
      {openSheetName === 'currency' && <CurrencySheet onClose={closeSheet} />}
      {openSheetName === 'hemisphere' && <HemisphereSheet onClose={closeSheet} />}
    </TitledSection>
  );
}
