export { SummaryScreen as default } from '@/src/shell/lazy-screens';
