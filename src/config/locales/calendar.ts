import type { Language } from '../model.ts';

type DayPattern = (weekday: string, day: number, month: string) => string;

/** Weeks start on Sunday here, as `Date` counts them. */
interface Calendar {
  weekdays: readonly string[];
  shortWeekdays: readonly string[];
  months: readonly string[];
  shortMonths: readonly string[];
  /** A month's name as it stands within a sentence. */
  inSentence: (month: string) => string;
  shortDay: DayPattern;
  longDay: DayPattern;
}

const names = (list: string): string[] => list.split(' ');
const asItIs = (month: string): string => month;
const inOrder: DayPattern = (weekday, day, month) => `${weekday} ${day} ${month}`;
const inGerman: DayPattern = (weekday, day, month) => `${weekday}, ${day}. ${month}`;

// Our own table, because date-fns shortens the Catalan Wednesday to "dm.", which is Tuesday.
export const CALENDARS: Record<Language, Calendar> = {
  en: {
    weekdays: names('Sunday Monday Tuesday Wednesday Thursday Friday Saturday'),
    shortWeekdays: names('Sun Mon Tue Wed Thu Fri Sat'),
    months: names('January February March April May June July August September October November December'),
    shortMonths: names('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
    inSentence: asItIs,
    shortDay: inOrder,
    longDay: inOrder,
  },
  de: {
    weekdays: names('Sonntag Montag Dienstag Mittwoch Donnerstag Freitag Samstag'),
    shortWeekdays: names('So. Mo. Di. Mi. Do. Fr. Sa.'),
    months: names('Januar Februar März April Mai Juni Juli August September Oktober November Dezember'),
    shortMonths: names('Jan. Feb. März Apr. Mai Juni Juli Aug. Sep. Okt. Nov. Dez.'),
    inSentence: asItIs,
    shortDay: inGerman,
    longDay: inGerman,
  },
  es: {
    weekdays: names('domingo lunes martes miércoles jueves viernes sábado'),
    shortWeekdays: names('dom lun mar mié jue vie sáb'),
    months: names('enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'),
    shortMonths: names('ene feb mar abr may jun jul ago sep oct nov dic'),
    inSentence: asItIs,
    shortDay: inOrder,
    longDay: (weekday, day, month) => `${weekday} ${day} de ${month}`,
  },
  ca: {
    weekdays: names('diumenge dilluns dimarts dimecres dijous divendres dissabte'),
    shortWeekdays: names('dg. dl. dt. dc. dj. dv. ds.'),
    months: names('gener febrer març abril maig juny juliol agost setembre octubre novembre desembre'),
    shortMonths: names('gen. febr. març abr. maig juny jul. ag. set. oct. nov. des.'),
    inSentence: (month) => (/^[aeiou]/.test(month) ? `d'${month}` : `de ${month}`),
    shortDay: inOrder,
    longDay: inOrder,
  },
};
