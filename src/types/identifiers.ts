export const PLATFORM_IDS = [
  'instagram',
  'youtube',
  'tiktok',
  'threads',
  'facebook',
  'xiaohongshu',
  'reddit',
  'x',
  'pinterest',
  'naver',
  'snapchat',
  'linkedin',
] as const;
export type PlatformId = (typeof PLATFORM_IDS)[number];

/** In the order in which the Purpose Picker lists them. */
export const PURPOSES = [
  'search',
  'timedBrowse',
  'following',
  'messages',
  'notifications',
  'post',
  'profile',
] as const;
export type Purpose = (typeof PURPOSES)[number];

/** `zh` is Simplified Chinese. */
export const LANGUAGES = ['en', 'ko', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REPEATS = ['none', 'daily', 'weekly'] as const;
export type Repeat = (typeof REPEATS)[number];

export function isPlatformId(value: string): value is PlatformId {
  return PLATFORM_IDS.some(platformId => platformId === value);
}
