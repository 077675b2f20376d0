export { AppRoot as default } from '@/components/shell/app-root';
export { CrashPage as ErrorBoundary } from '@/components/shell/failure-pages';
