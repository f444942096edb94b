export { FigureScreen as default } from '@/src/shell/lazy-screens';
