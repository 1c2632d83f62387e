import { IconCircle } from '../../../components/IconCircle';
import { resolveCategoryIcon } from './categoryIcons';

interface CategoryBadgeProps {
  icon: string;
  color: string;
  size?: number;
}

export function CategoryBadge({ icon, color, size }: CategoryBadgeProps) {
  return <IconCircle icon={resolveCategoryIcon(icon)} color={color} size={size} />;
}
