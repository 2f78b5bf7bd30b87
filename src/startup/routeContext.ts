/** The route files, which Metro lists when it bundles. */
export const routeContext = require.context('../app', true, /\.tsx?$/);
