import boldUrl from '../../src/assets/fonts/Inter-Bold.ttf';
import mediumUrl from '../../src/assets/fonts/Inter-Medium.ttf';
import regularUrl from '../../src/assets/fonts/Inter-Regular.ttf';
import semiboldUrl from '../../src/assets/fonts/Inter-SemiBold.ttf';
import { FONT_FAMILIES } from '../../src/constants/typography';

const FONT_URLS_BY_FAMILY = {
  [FONT_FAMILIES.regular]: regularUrl,
  [FONT_FAMILIES.medium]: mediumUrl,
  [FONT_FAMILIES.semibold]: semiboldUrl,
  [FONT_FAMILIES.bold]: boldUrl,
};

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS_BY_FAMILY).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
