export { RootLayout as default } from '@/components/Root/RootLayout';
