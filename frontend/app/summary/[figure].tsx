export { FigureScreen as default } from '@/src/summary/figure-screen';
