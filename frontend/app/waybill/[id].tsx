export { StoredWaybillScreen as default } from '@/src/shell/lazy-screens';
