import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { ThemedText } from '../../../components/ThemedText';
import { DeleteAllRow } from '../../backup/components/DeleteAllRow';
import { YourDataSection } from '../../backup/components/YourDataSection';
import { LedgerDataSection } from '../../csv/components/LedgerDataSection';
import { BodySection } from '../components/BodySection';
import { GeneralSection } from '../components/GeneralSection';
import { RegionSection } from '../components/RegionSection';
import { ThemeSection } from '../components/ThemeSection';
import { APP_VERSION } from '../utils/appVersion';

export function SettingsScreen() {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScreenScrollView>
        <BodySection />
        <ThemeSection />
        <RegionSection />
        <YourDataSection />
        <LedgerDataSection />
        <GeneralSection />
        <DeleteAllRow />
        <ThemedText variant="caption" color="secondaryText" align="center">
          Cloverpace {APP_VERSION} · Everything stays on this phone
        </ThemedText>
      </ScreenScrollView>
    </Screen>
  );
}
