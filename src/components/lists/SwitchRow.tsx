import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';
import { ACCENT_COLORS } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's switch is lower than a touch target, so a press anywhere on the row toggles it. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_ripple={{ color: colors.ripple }}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            thumbColor={colors.onFeatureCard}
            trackColor={{ false: ACCENT_COLORS.slate, true: colors.primary }}
          />
        }
      />
    </Pressable>
  );
}
