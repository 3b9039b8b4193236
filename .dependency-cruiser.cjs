const SHIPPED = '^(contract|server|mobile|backoffice)/';
const MOBILE_LAYERS = ['app', 'components', 'api', 'stores', 'models', 'device', 'styles'];

function forbidImport(name, fromPath, toPath) {
  return { name, severity: 'error', from: { path: fromPath }, to: { path: toPath } };
}

const mobileLayerRules = MOBILE_LAYERS.slice(1).map((layer, index) => {
  const higherLayers = MOBILE_LAYERS.slice(0, index + 1).join('|');
  return forbidImport(`${layer}-imports-down`, `^mobile/${layer}/`, `^mobile/(${higherLayers})/`);
});

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    forbidImport('shipped-code-excludes-tooling', SHIPPED, '^(dev|test|bench|scripts)/'),
    forbidImport('contract-is-standalone', '^contract/', '^(server|mobile|backoffice)/'),
    forbidImport('server-imports-no-client', '^server/', '^(mobile|backoffice)/'),
    forbidImport('mobile-imports-only-contract', '^mobile/', '^(server|backoffice)/'),
    forbidImport('backoffice-imports-only-contract', '^backoffice/', '^(server|mobile)/'),
    forbidImport(
      'features-import-no-routes',
      '^server/[^/]+/(?!.*[rR]outes\\.ts$)',
      '[rR]outes\\.ts$',
    ),
    ...mobileLayerRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
