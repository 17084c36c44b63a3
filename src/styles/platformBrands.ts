import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faFacebookF} from '@fortawesome/free-brands-svg-icons/faFacebookF';
import {faInstagram} from '@fortawesome/free-brands-svg-icons/faInstagram';
import {faLinkedinIn} from '@fortawesome/free-brands-svg-icons/faLinkedinIn';
import {faPinterestP} from '@fortawesome/free-brands-svg-icons/faPinterestP';
import {faRedditAlien} from '@fortawesome/free-brands-svg-icons/faRedditAlien';
import {faSnapchat} from '@fortawesome/free-brands-svg-icons/faSnapchat';
import {faThreads} from '@fortawesome/free-brands-svg-icons/faThreads';
import {faTiktok} from '@fortawesome/free-brands-svg-icons/faTiktok';
import {faXTwitter} from '@fortawesome/free-brands-svg-icons/faXTwitter';
import {faYoutube} from '@fortawesome/free-brands-svg-icons/faYoutube';
import type {PlatformId} from '../types/identifiers';
import {naverLogo, xiaohongshuLogo} from './platformLogos';

interface PlatformBrand {
  logo: IconDefinition;
  tileColor: string;
  logoColor: string;
  /** The logo's size as a fraction of the tile's. */
  logoScale: number;
}

export const BLACK_TILE_COLOR = '#111111';

function defineBrand(logo: IconDefinition, tileColor: string): PlatformBrand {
  return {logo, tileColor, logoColor: '#FFFFFF', logoScale: 0.56};
}

export const PLATFORM_BRANDS: Record<PlatformId, PlatformBrand> = {
  instagram: {...defineBrand(faInstagram, '#D62976'), logoScale: 0.62},
  youtube: defineBrand(faYoutube, '#E8172B'),
  tiktok: defineBrand(faTiktok, BLACK_TILE_COLOR),
  threads: defineBrand(faThreads, BLACK_TILE_COLOR),
  facebook: defineBrand(faFacebookF, '#0866FF'),
  xiaohongshu: {...defineBrand(xiaohongshuLogo, '#FF2442'), logoScale: 0.76},
  reddit: defineBrand(faRedditAlien, '#FF4500'),
  x: defineBrand(faXTwitter, BLACK_TILE_COLOR),
  pinterest: defineBrand(faPinterestP, '#CB1F27'),
  naver: {...defineBrand(naverLogo, '#03A94D'), logoScale: 0.4},
  snapchat: {
    ...defineBrand(faSnapchat, '#FFE600'),
    logoColor: BLACK_TILE_COLOR,
  },
  linkedin: defineBrand(faLinkedinIn, '#0A66C2'),
};
