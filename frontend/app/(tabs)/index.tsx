export { WaybillsScreen as default } from '@/src/waybills/waybills-screen';
