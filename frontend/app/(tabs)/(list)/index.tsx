// The group gives this route a pattern apart from its layout's. The router breaks such a tie with `localeCompare`, whose
// first call is a twentieth of the app's start.
export { WaybillsScreen as default } from '@/src/waybills/waybills-screen';
