import { FONT_FAMILIES } from './typography';

export const TEXT_FONT_ASSETS: Record<string, number> = {
  [FONT_FAMILIES.latin.regular]: require('../../assets/fonts/Nunito-600.ttf'),
  [FONT_FAMILIES.latin.bold]: require('../../assets/fonts/Nunito-800.ttf'),
  [FONT_FAMILIES.japanese.regular]: require('../../assets/fonts/NotoSansJP-500.ttf'),
  [FONT_FAMILIES.japanese.bold]: require('../../assets/fonts/NotoSansJP-700.ttf'),
};
