export { PartiesScreen as default } from '@/src/shell/lazy-screens';
