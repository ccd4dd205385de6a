export { TabsLayout as default } from '@/pages/app/TabsLayout';
