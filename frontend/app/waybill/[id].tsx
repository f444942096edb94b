export { StoredWaybillScreen as default } from '@/src/editor/waybill-screens';
