import { PREVIEW_URL } from './previewPort';
import { startPreviewServer } from './startPreviewServer';

void startPreviewServer('development').then(() => console.log(`Cloverpace is at ${PREVIEW_URL}`));
