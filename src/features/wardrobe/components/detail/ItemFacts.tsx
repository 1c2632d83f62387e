import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { Card } from '../../../../components/Card';
import { Grid } from '../../../../components/Grid';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { ListRow } from '../../../../components/lists/ListRow';
import { SectionTitle } from '../../../../components/lists/SectionTitle';
import { FigureTile } from '../../../../components/FigureTile';
import { ThemedText } from '../../../../components/ThemedText';
import { ACCENT_COLORS } from '../../../../constants/colors';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { useServices } from '../../../../hooks/useServices';
import type { LocalDate } from '../../../../types/calendar';
import { formatDateWithWeekday } from '../../../../utils/dateFormats';
import { formatNumber } from '../../../../utils/numberFormats';
import { capitalizeText, pluralizeNoun } from '../../../../utils/text';
import type { ClothingItem } from '../../types';
import { formatWarmth, formatWearAge } from '../../utils/itemLabels';
import { ColorSwatch } from '../ColorSwatch';

interface ItemFactsProps {
  item: ClothingItem;
  wearDates: readonly LocalDate[];
}

export function ItemFacts({ item, wearDates }: ItemFactsProps) {
  const { region } = useServices();
  const { isLargeText } = useResponsiveLayout();
  const today = useCurrentDate();
  const seasonList = item.seasons.map(capitalizeText).join(', ');
  // A row's value does not wrap, so a long list goes under the title.
  const seasonTexts = item.seasons.length > 2 ? { subtitle: seasonList } : { value: seasonList };

  return (
    <>
      <Grid columnCount={isLargeText ? 1 : 2}>
        <FigureTile
          label="Worn"
          value={formatNumber(item.wearCount, region)}
          unit={pluralizeNoun(item.wearCount, 'time')}
          icon={Repeat}
          iconColor={ACCENT_COLORS.violet}
        />
        <FigureTile
          label="Last worn"
          value={
            item.lastWornAt ? capitalizeText(formatWearAge(item.lastWornAt, today)) : 'Not yet'
          }
          icon={CalendarCheck}
          iconColor={ACCENT_COLORS.green}
        />
      </Grid>
      <ListGroup>
        <ListRow title="Type" value={capitalizeText(item.type)} valueColor="secondaryText" />
        <ListRow title="Seasons" {...seasonTexts} valueColor="secondaryText" />
        <ListRow
          title="Colour"
          value={capitalizeText(item.color)}
          valueColor="secondaryText"
          trailing={<ColorSwatch color={item.color} size={22} />}
        />
        <ListRow title="Warmth" value={formatWarmth(item.warmth)} valueColor="secondaryText" />
        <ListRow
          title="Formality"
          value={capitalizeText(item.formality)}
          valueColor="secondaryText"
        />
      </ListGroup>
      {item.notes !== '' && (
        <>
          <SectionTitle title="Notes" />
          <Card>
            <ThemedText>{item.notes}</ThemedText>
          </Card>
        </>
      )}
      {wearDates.length > 0 && (
        <>
          <SectionTitle title="Recently worn" />
          <ListGroup>
            {wearDates.map(date => (
              <ListRow key={date} title={formatDateWithWeekday(date, today)} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
