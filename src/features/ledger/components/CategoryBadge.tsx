import { IconCircle } from '../../../components/IconCircle';
import { getCategoryIcon } from './categoryIcons';

interface CategoryBadgeProps {
  icon: string;
  color: string;
  size?: number;
}

export function CategoryBadge({ icon, color, size }: CategoryBadgeProps) {
  return <IconCircle icon={getCategoryIcon(icon)} color={color} size={size} />;
}
