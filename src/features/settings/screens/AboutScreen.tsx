import { CloverMark } from '../../../components/CloverMark';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { OrbitIllustration } from '../../../components/states/OrbitIllustration';
import { StateMessage } from '../../../components/states/StateMessage';
import { PRIVACY_STATEMENT } from '../../../constants/privacyStatement';
import { ParagraphSection } from '../components/ParagraphSection';
import { APP_VERSION } from '../utils/appVersion';

const CREDITS = [
  {
    title: 'Inter typeface',
    body: '© 2020 The Inter Project Authors. Used under the SIL Open Font License, Version 1.1.',
  },
  { title: 'Lucide icons', body: '© Lucide Icons and Contributors. Used under the ISC License.' },
];

export function AboutScreen() {
  return (
    <Screen header={<StackHeader title="About" />}>
      <ScreenScrollView>
        <StateMessage
          illustration={<OrbitIllustration icon={CloverMark} smallIcons={[]} size={152} />}
          title="Cloverpace"
          message={`Version ${APP_VERSION}`}
        />
        <ParagraphSection title="Privacy" paragraphs={PRIVACY_STATEMENT} />
        <ParagraphSection title="Credits" paragraphs={CREDITS} />
      </ScreenScrollView>
    </Screen>
  );
}
