export { PartiesScreen } from './parties-screen';
export { PartyScreen } from './party-screen';
