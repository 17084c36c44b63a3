const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Phone code must not import from dev/ or test/.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns(/locale)?|@fortawesome/free-\\w+-svg-icons)$',
  message:
    'Import the single module: the barrel adds up to 1.7 MB of bytecode.',
};
const DEVICE_IMPORTS = {
  group: [
    '**/lib/native/**',
    '../native/**',
    '**/modules/**',
    'expo',
    'expo-*',
    'react-native-webview',
    'react-native-share',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
  ],
  message: 'Only src/lib/native/ imports a device API. Use Services.',
};
const UI_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/hooks/**'],
  message: 'src/lib/ must not import UI code.',
};
const STATE_IMPORTS = {
  regex: '^(react|react-native|zustand.*)$|/store/',
  message: 'Feature logic imports neither React nor a store.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...patterns]},
    ],
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'server/',
      'test-results/',
      '**/*.generated.*',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_IMPORTS),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: `React Native's ${name} misparses. Import whatwg-url-minimum.`,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Phone code has no web branch.',
        },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/types/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVICE_IMPORTS, UI_IMPORTS, STATE_IMPORTS),
  },
  {
    files: ['src/lib/{store,services}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVICE_IMPORTS, UI_IMPORTS),
  },
  {
    files: ['src/lib/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(UI_IMPORTS),
  },
  {
    // Runs in the web page, where URL is the browser's.
    files: ['src/lib/blocking/page/**'],
    rules: {'no-restricted-globals': 'off'},
  },
];
