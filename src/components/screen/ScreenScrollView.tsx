import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/spacing';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';
import { useContentPadding } from './useContentPadding';

interface ScreenScrollViewProps extends FormScrollViewProps {
  hasFloatingButton?: boolean;
}

/** A screen's scrolling content, with the standard margins and a gap between its children. */
export function ScreenScrollView({
  hasFloatingButton = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps) {
  const padding = useContentPadding(hasFloatingButton);
  return (
    <FormScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
