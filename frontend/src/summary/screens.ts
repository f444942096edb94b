export { FigureScreen } from './figure-screen';
export { SummaryScreen } from './summary-screen';
