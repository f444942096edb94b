export { SettingsScreen as default } from '@/src/shell/lazy-screens';
