export {
  bushelsColumn,
  bushelsFigure,
  type ColumnOf,
  dollarsColumn,
  type Exhibit,
  type Report,
  type Section,
  section,
} from './report';
export { ReportScreen } from './report-screen';
export { type Behind, TicketsSheet } from './tickets-sheet';
export { usePrint } from './use-print';
export { useDay } from './use-day';
