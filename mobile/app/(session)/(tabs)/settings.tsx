export { SettingsScreen as default } from '@/components/Settings/SettingsScreen';
