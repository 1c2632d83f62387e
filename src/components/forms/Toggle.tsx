import { Switch } from 'react-native';
import { ACCENT_COLORS } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's switch in the theme's colors. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      thumbColor={colors.onFeatureCard}
      trackColor={{ false: ACCENT_COLORS.slate, true: colors.primary }}
    />
  );
}
