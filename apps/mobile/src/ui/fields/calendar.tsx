import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';

import { Icon } from '../icon';
import { scalable } from '../text-scale';
import { useColors } from '../theme';
import { fonts, size } from '../tokens';
import { toDate, toDay } from './typed-day';

/** Seven days must share a phone's width. */
const MOST_SCALE = 1.5;

const ARROWS = {
  IconPrev: <Icon icon={ChevronLeft} size={32} />,
  IconNext: <Icon icon={ChevronRight} size={32} />,
};

export function Calendar({ day, onPick }: { day: string; onPick: (day: string) => void }): ReactElement {
  const colors = useColors();
  const label = { fontFamily: fonts.regular, fontSize: scalable(18, MOST_SCALE), color: colors.ink };
  const strong = { ...label, fontFamily: fonts.strong };
  const chosen = { backgroundColor: colors.green, borderRadius: size.radius };
  const onChosen = { ...strong, color: colors.onGreen };
  return (
    <DateTimePicker
      mode="single"
      date={toDate(day)}
      // In single mode the library answers a Date at local midnight.
      onChange={({ date }) => onPick(toDay(date as Date))}
      containerHeight={320}
      components={ARROWS}
      styles={{
        day_label: label,
        month_label: label,
        year_label: label,
        month_selector_label: strong,
        year_selector_label: strong,
        weekday_label: { ...strong, fontSize: scalable(15, MOST_SCALE), color: colors.muted },
        button_prev: { padding: 6 },
        button_next: { padding: 6 },
        today: { borderWidth: 1.5, borderColor: colors.edge, borderRadius: size.radius },
        selected: chosen,
        selected_month: chosen,
        selected_year: chosen,
        selected_label: onChosen,
        selected_month_label: onChosen,
        selected_year_label: onChosen,
      }}
    />
  );
}
