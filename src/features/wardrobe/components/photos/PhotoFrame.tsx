import { View, type ViewProps } from 'react-native';
import { RADIUS } from '../../../../constants/spacing';
import { createStylesHook } from '../../../../hooks/createStylesHook';

/** Width divided by height. */
export const PHOTO_ASPECT_RATIO = 5 / 6;
export const CAMERA_ASPECT_RATIO = 3 / 4;

/** The rounded box around a `PhotoImage` or a `PhotoPlaceholder`. `style` must give it a size. */
export function PhotoFrame({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().frame, style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.photo, backgroundColor: colors.fill },
}));
