const appLayers = ['navigation', 'modules', 'stores', 'common', 'theme', 'services'];

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: to },
});

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbid('product-stands-alone', '^(?!dev/|test/|bench/)', '^(dev|test|bench)/'),
    forbid('app-not-server', '^(src|web)/', '^functions/'),
    forbid('server-not-app', '^functions/', '^(src|web)/'),
    forbid(
      'pure-libraries',
      '^(domain|artwork)/',
      '^(src|web|functions)/|^node_modules/(react|@?firebase)',
    ),
    forbid('domain-below-artwork', '^domain/', '^artwork/'),
    ...appLayers
      .slice(1)
      .map((layer, above) =>
        forbid(
          `${layer}-imports-downwards`,
          `^src/${layer}/`,
          `^src/(App|${appLayers.slice(0, above + 1).join('|')})`,
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
