/** The route files. Only Metro implements `require.context`, so Jest mocks this module. */
export const routeContext = require.context('./app');
