module.exports = {
  presets: [['babel-preset-expo', { native: { unstable_transformProfile: 'hermes-stable' } }]],
};
