export { SummaryScreen as default } from '@/src/summary/summary-screen';
