module.exports = {
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@test': './test' } }],
    ['transform-inline-environment-variables', { include: ['FALLNAH_API_ORIGIN'] }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
