export { CrashScreen as ErrorBoundary } from '../features/navigation/CrashScreen';
export { RootLayout as default } from '../features/navigation/RootLayout';
