import type { LocalDate } from '@/lib/dates';
import type { FigureAppearance, ThemePreference } from '@/lib/records';

/** A tap on the widget opens this link. */
export const TODAY_URL = 'brando://today';

/** Texts are translated already: a widget runs without the app. iOS cannot store null in them. */
export type WidgetSession = {
  /** "Today", "Rest day" or "Done for today". */
  status: string;
  /** The medium widget's form of `status`, with the date. */
  longStatus: string;
  /** Empty when the session is due. */
  nextDay: string;
  title: string;
  estMinutes: number;
  minutesUnit: string;
  seated: boolean;
  seatedLabel: string;
};

/** What the widget shows from the start of `date`. It holds no health answers. */
export type WidgetRecord = {
  date: LocalDate;
  /** The whole text of a state without a session, or the session read aloud. */
  message: string;
  session?: WidgetSession;
};

export type WidgetTimeline = {
  theme: ThemePreference;
  figureAppearance: FigureAppearance;
  /** In date order. The last one applies until the next publication. */
  records: [WidgetRecord, ...WidgetRecord[]];
};

export type WidgetStore = { publish(timeline: WidgetTimeline): Promise<void> };
