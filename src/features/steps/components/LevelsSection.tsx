import Bean from 'lucide-react-native/icons/bean';
import Clover from 'lucide-react-native/icons/clover';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Trees from 'lucide-react-native/icons/trees';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useServices } from '../../../hooks/useServices';
import type { IconComponent } from '../../../types/icon';
import { formatNumber } from '../../../utils/numberFormats';
import { BLESSING_LEVELS, calculateLevelProgress, type LevelName } from '../utils/blessingLevels';

const LEVEL_ICONS: Record<LevelName, IconComponent> = {
  Seed: Bean,
  Sprout,
  Clover,
  Meadow: Flower2,
  Hillside: Mountain,
  Valley: Trees,
  Evergreen: TreePine,
};

export function LevelsSection({ balance }: { balance: number }) {
  const { region } = useServices();
  const { levelName } = calculateLevelProgress(balance);
  return (
    <>
      <SectionTitle title="Levels" />
      <ListGroup>
        {BLESSING_LEVELS.map(({ name, minBalance }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={name === levelName ? 'Your level' : undefined}
            leading={
              <IconCircle
                icon={LEVEL_ICONS[name]}
                color={balance >= minBalance ? ACCENT_COLORS.green : ACCENT_COLORS.slate}
                size={36}
              />
            }
            value={formatNumber(minBalance, region)}
            valueColor={name === levelName ? 'gold' : 'secondaryText'}
          />
        ))}
      </ListGroup>
    </>
  );
}
