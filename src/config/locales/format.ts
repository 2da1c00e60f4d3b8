import { inFourLanguages } from './translation.ts';

export const format = inFourLanguages({
  en: {
    format: {
      decimal: '.',
      day: 'EEE d MMM',
      spokenDay: '{{weekday}} {{day}} {{month}}',
      month: { consonant: '{{name}}', vowel: '{{name}}' },
      timeToday: '{{time}}',
      timeOnDay: '{{day}}, {{time}}',
      monthRange: '{{from}} to {{to}}',
    },
    age: {
      now: 'just now',
      minutes: '{{minutes}} min ago',
      hours: '{{hours}} h ago',
      hoursMinutes: '{{hours}} h {{minutes}} min ago',
    },
  },
  de: {
    format: {
      decimal: ',',
      day: 'EEE, d. MMM',
      spokenDay: '{{weekday}}, {{day}}. {{month}}',
      month: { consonant: '{{name}}', vowel: '{{name}}' },
      timeToday: 'heute, {{time}} Uhr',
      timeOnDay: '{{day}}, {{time}} Uhr',
      monthRange: '{{from}} bis {{to}}',
    },
    age: {
      now: 'gerade eben',
      minutes: 'vor {{minutes}} Min.',
      hours: 'vor {{hours}} Std.',
      hoursMinutes: 'vor {{hours}} Std. {{minutes}} Min.',
    },
  },
  es: {
    format: {
      decimal: ',',
      day: 'EEE d MMM',
      spokenDay: '{{weekday}} {{day}} de {{month}}',
      month: { consonant: '{{name}}', vowel: '{{name}}' },
      timeToday: 'hoy, {{time}}',
      timeOnDay: '{{day}}, {{time}}',
      monthRange: 'de {{from}} a {{to}}',
    },
    age: {
      now: 'hace un momento',
      minutes: 'hace {{minutes}} min',
      hours: 'hace {{hours}} h',
      hoursMinutes: 'hace {{hours}} h {{minutes}} min',
    },
  },
  ca: {
    format: {
      decimal: ',',
      day: 'EEE d MMM',
      spokenDay: '{{weekday}} {{day}} {{month}}',
      month: { consonant: 'de {{name}}', vowel: "d'{{name}}" },
      timeToday: 'avui, {{time}}',
      timeOnDay: '{{day}}, {{time}}',
      monthRange: '{{from}} a {{to}}',
    },
    age: {
      now: 'ara mateix',
      minutes: 'fa {{minutes}} min',
      hours: 'fa {{hours}} h',
      hoursMinutes: 'fa {{hours}} h {{minutes}} min',
    },
  },
});
