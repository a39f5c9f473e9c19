const transformed = packages => [`/node_modules/(?!(${packages.join('|')}))`];

export default {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      roots: [
        '<rootDir>/__tests__',
        '<rootDir>/rules',
        '<rootDir>/server',
        '<rootDir>/scripts',
        '<rootDir>/src',
      ],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              'babel-plugin-transform-import-meta',
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      transformIgnorePatterns: transformed([
        'cookie/',
        // BudouX loads an HTML parser that is built on these.
        '(boolbase|css-select|css-what|cssomnom|nth-check|htmlparser2|entities)/',
        'dom(handler|utils|elementtype|-serializer)/',
      ]),
    },
    {
      displayName: 'phone',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/__tests__/**/*.test.jsx'],
      roots: ['<rootDir>/__tests__', '<rootDir>/rules', '<rootDir>/src'],
      setupFiles: ['<rootDir>/__tests__/support/nativeModules.js'],
      transformIgnorePatterns: transformed([
        '(jest-)?react-native',
        '@react-native',
        '@react-navigation',
        'standard-navigation',
        'expo',
        '@expo',
        '@dicebear',
        'uuid',
      ]),
    },
  ],
};
