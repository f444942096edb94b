import type { DayFigure } from '@waybills/domain';

export const summaryIds = {
  screen: 'summary-screen',
  back: 'summary-back',
  date: 'summary-date',
  previousDay: 'summary-previous-day',
  nextDay: 'summary-next-day',
  refresh: 'summary-refresh',
  share: 'summary-share',
  waiting: 'summary-waiting',
  error: 'summary-error',
  empty: 'summary-empty',
  shares: 'summary-shares',
  waybills: 'summary-waybills',
  waybillsBack: 'summary-waybills-back',
  figure: (figure: DayFigure, key?: string | null) => (key ? `summary-${figure}-${key}` : `summary-${figure}`),
} as const;
