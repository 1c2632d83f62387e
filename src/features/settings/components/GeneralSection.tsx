import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { DisclosureRow } from '../../../components/lists/DisclosureRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ACCENT_COLORS } from '../../../constants/colors';
import { AdvicePromptsRow } from '../../health/components/AdvicePromptsRow';

export function GeneralSection() {
  const navigation = useNavigation();
  return (
    <TitledSection title="General">
      <ListGroup>
        <AdvicePromptsRow />
        <DisclosureRow
          title="Permissions"
          icon={ShieldCheck}
          iconColor={ACCENT_COLORS.green}
          onPress={() => navigation.navigate('Permissions')}
        />
        <DisclosureRow
          title="About"
          icon={Info}
          iconColor={ACCENT_COLORS.slate}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </TitledSection>
  );
}
