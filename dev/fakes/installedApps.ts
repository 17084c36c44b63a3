import type {InstalledApp} from '../../src/lib/services/appProtection';

function buildApp(
  packageName: string,
  label: string,
  color: string,
): InstalledApp {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">' +
    `<rect width="48" height="48" rx="12" fill="${color}"/>` +
    '<text x="24" y="32" text-anchor="middle" font-family="sans-serif" ' +
    `font-size="22" font-weight="700" fill="#fff">${label[0]}</text></svg>`;
  return {
    packageName,
    label,
    iconUri: `data:image/svg+xml;base64,${btoa(svg)}`,
  };
}

export const INSTALLED_APPS: readonly InstalledApp[] = [
  buildApp('com.example.calculator', 'Calculator', '#475569'),
  buildApp('com.example.chess', 'Chess', '#4D7C0F'),
  buildApp('com.facebook.katana', 'Facebook', '#0866FF'),
  buildApp('com.instagram.android', 'Instagram', '#D62976'),
  buildApp('com.example.maps', 'Maps', '#0F766E'),
  buildApp('com.example.news', 'News', '#7C3AED'),
  buildApp('com.reddit.frontpage', 'Reddit', '#D93A00'),
  buildApp('com.zhiliaoapp.musically', 'TikTok', '#161823'),
  buildApp('com.twitter.android', 'X', '#0F1419'),
  buildApp('com.google.android.youtube', 'YouTube', '#E60023'),
];
