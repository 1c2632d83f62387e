import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import type { IconComponent } from '../../../types/icon';

interface PointsRowProps {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  color: string;
  points?: number;
}

export function PointsRow({ title, subtitle, icon, color, points = 0 }: PointsRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} color={color} size={36} />}
      value={points > 0 ? `+${points}` : undefined}
      valueColor="gold"
    />
  );
}
