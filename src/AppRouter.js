import { ExpoRoot } from 'expo-router';

// In its own module, so that adding a route file does not run the entry point's side effects again.
const routeContext = require.context('./app', true, /\.js$/);

export function AppRouter() {
  return <ExpoRoot context={routeContext} />;
}
