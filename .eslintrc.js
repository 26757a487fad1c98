/** What each folder may import of ours. A song flows one way through them. */
const MAY_IMPORT = {
  screens: ['controls', 'state', 'engine'],
  controls: [],
  state: ['tasks', 'storage', 'platform', 'engine'],
  tasks: ['storage', 'platform', 'engine'],
  storage: ['platform', 'engine'],
  platform: ['engine', 'modules', 'assets'],
};
const ENGINE_MAY_IMPORT = {
  music: [],
  midi: [],
  sheet: ['midi', 'music'],
  playback: ['midi'],
  synth: ['playback', 'midi'],
};
const ROOTS = [...Object.keys(MAY_IMPORT), 'engine', 'modules', 'assets', 'web', 'scripts'];
const NEVER = ['__tests__', 'App'];

// Anchored on the run of "../", so that a subfolder may share a name with another layer.
const reaching = names => `/^(\\.\\.\\u002F)+(${names.join('|')})(\\u002F|$)/`;
const forbid = (pattern, message) => ({
  selector: `:matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration)[source.value=${pattern}]`,
  message,
});
const others = (all, self, allowed) => all.filter(name => name !== self && !allowed.includes(name));
const layer = (folder, barred, allowed, ...more) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-syntax': [
      'error',
      forbid(
        reaching([...barred, ...NEVER]),
        `${folder} may import only: ${allowed.join(', ') || 'its own files'}.`,
      ),
      ...more,
    ],
  },
});

const NOT_ON_A_PHONE = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
  'Buffer',
  'process',
  '__dirname',
  'TextDecoder',
];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'ios', 'android', 'test-results', '!.eslintrc.js'],
  rules: {
    // MIDI and SoundFont data are bit fields.
    'no-bitwise': 'off',
    curly: 'off',
    'no-void': ['error', { allowAsStatement: true }],
    // Colours and sizes come from the user's settings at run time.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    { files: ['*.mjs', '*.mts'], parser: '@typescript-eslint/parser', env: { node: true } },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    {
      files: ['App.tsx', 'engine/**', 'modules/**', ...Object.keys(MAY_IMPORT).map(f => `${f}/**`)],
      excludedFiles: ['*.web.ts', '*.web.tsx'],
      rules: {
        'no-restricted-globals': ['error', ...NOT_ON_A_PHONE, ...NETWORK],
        'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      },
    },
    ...Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
      layer(folder, others(ROOTS, folder, allowed), allowed),
    ),
    ...Object.entries(ENGINE_MAY_IMPORT).map(([part, allowed]) =>
      layer(
        `engine/${part}`,
        [...ROOTS, ...others(Object.keys(ENGINE_MAY_IMPORT), part, allowed)],
        allowed,
        forbid('/^(react|@react|expo)/', 'The engine imports neither React nor React Native.'),
      ),
    ),
  ],
};
