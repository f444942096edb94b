import type { DayFigure, DaySummary } from '@waybills/domain';

/** A figure of the summary whose waybills can be opened. `key` picks the method, clerk or counterparty. */
export type Figure = { figure: DayFigure; key?: string | null; title: string };

export type OpenFigure = (figure: Figure) => void;

/** What each part of the summary is given. */
export type PartProps = { summary: DaySummary; onOpen: OpenFigure };

export const NO_COUNTERPARTY = 'No counterparty';
