import type { IconComponent } from '../../types/icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from './ListRow';

interface DisclosureRowProps {
  title: string;
  icon: IconComponent;
  iconColor: string;
  value?: string;
  onPress: () => void;
}

/** A row of Settings that opens a sheet or a screen. */
export function DisclosureRow({ icon, iconColor, ...rowProps }: DisclosureRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon={icon} color={iconColor} size={32} />}
      valueColor="secondaryText"
      hasChevron
    />
  );
}
