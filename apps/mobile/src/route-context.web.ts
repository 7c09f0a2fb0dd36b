// These imports keep Home and its layouts in the entry bundle, which saves three round trips.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';

/** Every other route is a chunk of its own. Requires `asyncRoutes` in app.config.ts. */
export const routeContext = require.context(
  './app',
  true,
  /^(?!.*\+native-intent).*\.tsx$/,
  'lazy',
);
