import type { Control } from 'react-hook-form';
import { Grid } from '../../../../components/Grid';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../constants/spacing';
import { createStylesHook } from '../../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { capitalizeText } from '../../../../utils/text';
import { useChoiceField } from '../../hooks/useChoiceField';
import { ITEM_COLORS, type ItemAttributes } from '../../types';
import { ColorSwatch } from '../ColorSwatch';
import { FieldGroup } from './FieldGroup';

/** Seven touch targets and the sheet's margins. */
const MIN_TWO_ROW_WINDOW_WIDTH = 340;

export function ColorField({ control }: { control: Control<ItemAttributes> }) {
  const styles = useStyles();
  const { windowWidth } = useResponsiveLayout();
  const field = useChoiceField(control, 'color');
  return (
    <FieldGroup label="Colour" role="radiogroup" valueText={capitalizeText(field.value)}>
      <Grid columnCount={windowWidth >= MIN_TWO_ROW_WINDOW_WIDTH ? 7 : 5} gap={0}>
        {ITEM_COLORS.map(color => (
          <Touchable
            key={color}
            label={capitalizeText(color)}
            role="radio"
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.option, color === field.value && styles.selectedOption]}
          >
            <ColorSwatch color={color} size={34} />
          </Touchable>
        ))}
      </Grid>
    </FieldGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selectedOption: { borderColor: colors.action },
}));
