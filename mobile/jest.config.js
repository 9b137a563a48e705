/** Each device library is replaced whole by the file of this name in test/fakes. */
const FAKES = {
  '@/modules/patrol-system': 'patrolSystem',
  '@react-native-community/datetimepicker': 'datetimepicker',
  '@react-native-community/netinfo': 'netinfo',
  axios: 'axios',
  'expo-audio': 'audio',
  'expo-battery': 'battery',
  'expo-camera': 'camera',
  'expo-clipboard': 'clipboard',
  'expo-constants': 'constants',
  'expo-crypto': 'crypto',
  'expo-device': 'device',
  'expo-file-system': 'fileSystem',
  'expo-font': 'font',
  'expo-haptics': 'haptics',
  'expo-image-manipulator': 'imageManipulator',
  'expo-location': 'location',
  'expo-notifications': 'notifications',
  'expo-secure-store': 'secureStore',
  'expo-sharing': 'sharing',
  'expo-sqlite': 'sqlite',
  'expo-task-manager': 'taskManager',
  'react-native-maps': 'maps',
};

/** A benchmark that needs the fakes asks for its figures in a file. */
const SUFFIX = process.env.FIGURES_FILE ? 'bench' : 'test';

function project(platform, testPathIgnorePatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: [`<rootDir>/test/**/*.${SUFFIX}.ts?(x)`],
    testPathIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      ...Object.fromEntries(
        Object.entries(FAKES).map(([name, fake]) => [`^${name}$`, `<rootDir>/test/fakes/${fake}`]),
      ),
      '^@/(.*)$': '<rootDir>/$1',
      '^@patrol/core$': '<rootDir>/../core/src/index.ts',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|@noble))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The generated configuration covers both platforms, so one run of its test is enough.
  projects: [project('ios', []), project('android', ['nativeConfig'])],
  // A test's first import compiles much of React Native when the cache is cold.
  testTimeout: 180_000,
};
