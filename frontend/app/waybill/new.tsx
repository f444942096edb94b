export { NewWaybillScreen as default } from '@/src/editor/waybill-screens';
