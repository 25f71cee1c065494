import ChartColumn from 'lucide-react-native/icons/chart-column';

/** A phone's tab bar has no room for Reports, so Home and Settings lead there. */
export const REPORTS = {
  title: 'Reports',
  detail: 'For the banker, insurance and landlords',
  icon: ChartColumn,
};
