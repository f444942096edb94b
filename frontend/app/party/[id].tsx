export { PartyScreen as default } from '@/src/shell/lazy-screens';
