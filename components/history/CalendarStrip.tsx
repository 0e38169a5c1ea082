import { FlatList, View } from 'react-native';
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';

import type { Bucket } from '@/lib/history/buckets';
import { getDayStart } from '@/lib/history/days';
import { CALENDAR_PAGE_DAY_COUNT } from '@/lib/history/historyView';
import { useCardContentWidth } from '@/lib/hooks/useScreenSize';
import { useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { usePalette } from '@/lib/hooks/useTheme';
import { fontFamilies } from '@/lib/theme/fonts';
import { formatDate, formatShortDay } from '@/utils/formatDate';

const STRIP_HEIGHT = 68;
const DAY_CENTER_Y = 37;
const MARKER_Y = 63;

function isActiveDay({ totals }: Bucket): boolean {
  return totals.sessionCount + totals.walkCount > 0;
}

/** Under the day, a dot marks training and a dash marks a walk, so that colour is not needed. */
function CalendarDay({ day, x, radius }: { day: Bucket; x: number; radius: number }) {
  const palette = usePalette();
  const locale = useLocale();
  const date = getDayStart(day.firstDay);
  const isToday = day.firstDay === useToday();
  const hasSession = day.totals.sessionCount > 0;
  const hasWalk = day.totals.walkCount > 0;
  const activeColors = isToday
    ? { circle: palette['primary-fill'], number: palette['on-fill'] }
    : { circle: palette['primary-muted'], number: palette.primary };
  const { circle, number } = isActiveDay(day)
    ? activeColors
    : { circle: 'none', number: palette['muted-foreground'] };
  return (
    <G>
      <SvgText
        x={x}
        y={11}
        textAnchor="middle"
        fontSize={12}
        fontFamily={fontFamilies.medium}
        fill={palette['muted-foreground']}
      >
        {formatDate(date, 'weekdayInitial', locale).toUpperCase()}
      </SvgText>
      <Circle
        cx={x}
        cy={DAY_CENTER_Y}
        r={radius}
        fill={circle}
        stroke={isToday ? palette['primary-fill'] : 'none'}
        strokeWidth={1.5}
      />
      <SvgText
        x={x}
        y={DAY_CENTER_Y + 5}
        textAnchor="middle"
        fontSize={15}
        fontFamily={fontFamilies.bold}
        fill={number}
      >
        {String(date.getDate())}
      </SvgText>
      {hasSession && (
        <Circle cx={hasWalk ? x - 6 : x} cy={MARKER_Y} r={2.5} fill={palette.primary} />
      )}
      {hasWalk && (
        <Rect
          x={hasSession ? x - 1 : x - 5}
          y={MARKER_Y - 2}
          width={10}
          height={4}
          rx={2}
          fill={palette.walk}
        />
      )}
    </G>
  );
}

function CalendarPage({ days, width }: { days: Bucket[]; width: number }) {
  const locale = useLocale();
  const today = useToday();
  const dayWidth = width / days.length;
  const activeDays = days
    .filter(isActiveDay)
    .map((day) => formatShortDay(day.firstDay, today, locale));
  const label =
    activeDays.length > 0
      ? locale.t('streak.calendar', { days: activeDays.join(', ') })
      : locale.t('streak.calendarEmpty');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={STRIP_HEIGHT}>
        {days.map((day, dayIndex) => (
          <CalendarDay
            key={day.firstDay}
            day={day}
            x={(dayIndex + 0.5) * dayWidth}
            radius={Math.min(18, dayWidth / 2 - 2)}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The last seven days, with the earlier days of the period a swipe away. */
export function CalendarStrip({ days }: { days: Bucket[] }) {
  const width = useCardContentWidth();
  const newestFirstPages = Array.from(
    { length: days.length / CALENDAR_PAGE_DAY_COUNT },
    (_, pageIndex) =>
      days.slice(pageIndex * CALENDAR_PAGE_DAY_COUNT, (pageIndex + 1) * CALENDAR_PAGE_DAY_COUNT),
  ).reverse();
  return (
    <FlatList
      horizontal
      inverted
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialNumToRender={1}
      windowSize={3}
      data={newestFirstPages}
      renderItem={({ item }) => <CalendarPage days={item} width={width} />}
    />
  );
}
