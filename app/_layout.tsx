export { RootLayout as default } from '@/pages/app/RootLayout';
export { UnexpectedErrorPage as ErrorBoundary } from '@/pages/app/UnexpectedErrorPage';
