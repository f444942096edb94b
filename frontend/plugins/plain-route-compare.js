const ROUTE_PARSER = /expo-router[\\/].*getStateFromPath/;

/**
 * A Babel plugin. The router compares route names with `localeCompare`, whose first call loads a collator and costs a
 * twentieth of the app's start. Our route names are ASCII, and the router only needs equality and a fixed order.
 */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      const {
        callee,
        arguments: [other],
      } = path.node;
      if (callee.property?.name !== 'localeCompare' || !ROUTE_PARSER.test(filename)) return;
      path.replaceWith(template.expression.ast`((a, b) => (a < b ? -1 : Number(a > b)))(${callee.object}, ${other})`);
    },
  },
});
