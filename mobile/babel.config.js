/**
 * expo-router removes the base URL from a path as a bare prefix, so under /app it would turn /applications
 * into "lications". This makes its pattern end at the end of a segment.
 */
const baseUrlAsWholeSegment = () => ({
  visitor: {
    TemplateLiteral(path) {
      if (path.getFunctionParent()?.node.id?.name !== 'stripBaseUrl') return;
      const boundary = '(?=[/?#]|$)';
      path.node.quasis.at(-1).value = { raw: boundary, cooked: boundary };
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [baseUrlAsWholeSegment],
  };
};
