/** MapLibre's worker marks its computed imports for Vite alone, and Metro refuses them without its own mark. */
const keepComputedImports = () => ({
  visitor: {
    Import({ parent }) {
      for (const comment of parent.arguments[0].leadingComments ?? []) {
        comment.value = comment.value.replace('@vite-ignore', '@metro-ignore');
      }
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['inline-import', { extensions: ['.sql'] }], keepComputedImports],
};
