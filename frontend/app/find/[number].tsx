export { FindLink as default } from '@/src/waybills/find-link';
