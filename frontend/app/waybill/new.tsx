export { NewWaybillScreen as default } from '@/src/shell/lazy-screens';
