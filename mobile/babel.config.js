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

const PLAIN_PROP = /^(key|className|role|aria-.+)$/;

/**
 * In a browser, a View that has only classes and ARIA props becomes the `div` that it would draw, which global.css
 * styles. That saves two components and a dozen hooks each time.
 */
const plainViewsAsDivs = ({ types }) => ({
  visitor: {
    JSXElement({ node: { openingElement, closingElement }, scope }) {
      const { name, attributes } = openingElement;
      if (name.name !== 'View' || scope.getBinding('View')?.path.parent.source?.value !== 'react-native')
        return;
      if (!attributes.every((attribute) => PLAIN_PROP.test(attribute.name?.name))) return;
      attributes.push(types.jsxAttribute(types.jsxIdentifier('data-view'), types.stringLiteral('')));
      name.name = 'div';
      if (closingElement) closingElement.name.name = 'div';
    },
  },
});

module.exports = (api) => {
  const forWeb = api.caller((caller) => caller?.platform === 'web' && !caller.isNodeModule);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [baseUrlAsWholeSegment, ...(forWeb ? [plainViewsAsDivs] : [])],
  };
};
