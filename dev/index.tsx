import { createRoot } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';
import { App } from '../src/app/App';
import { applyFontScale } from './browser/applyFontScale';
import { cancelClickAfterDrag } from './browser/cancelClickAfterDrag';
import { createBrowserServices } from './browser/createBrowserServices';
import { loadFonts } from './browser/loadFonts';
import { consumeUrlParameters } from './browser/urlParameters';
import { FixedSafeArea } from './FixedSafeArea';
import { PreviewPage } from './panel/PreviewPage';

const MIN_PANEL_WINDOW_WIDTH = 760;
const MIN_NOTCHED_PHONE_HEIGHT = 780;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

const root = createRoot(document.body.appendChild(document.createElement('main')));

async function renderPhoneApp(): Promise<void> {
  const parameters = consumeUrlParameters();
  applyFontScale(parameters.fontScale);
  cancelClickAfterDrag();
  // react-native-web lacks this function.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  const services = await createBrowserServices(parameters);
  const insets =
    window.innerHeight >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;

  window.previewServices = services;
  window.previewLaunchTimes = { startMs: performance.now() };
  root.render(
    <FixedSafeArea insets={insets}>
      <App services={services} />
    </FixedSafeArea>,
  );
}

async function renderPreview(): Promise<void> {
  await loadFonts();
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) root.render(<PreviewPage />);
  else await renderPhoneApp();
}

renderPreview().catch((error: unknown) => {
  root.render(<pre role="alert">{String(error)}</pre>);
  throw error;
});
