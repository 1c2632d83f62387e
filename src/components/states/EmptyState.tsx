import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { StateMessage, type StateMessageProps } from './StateMessage';

type EmptyStateProps = Omit<OrbitIllustrationProps, 'size'> &
  Omit<StateMessageProps, 'illustration'>;

export function EmptyState({ icon, smallIcons, ...messageProps }: EmptyStateProps) {
  const { isShort, isLargeText } = useResponsiveLayout();
  const size = isShort || isLargeText ? 132 : 224;
  return (
    <StateMessage
      {...messageProps}
      illustration={<OrbitIllustration icon={icon} smallIcons={smallIcons} size={size} />}
    />
  );
}
