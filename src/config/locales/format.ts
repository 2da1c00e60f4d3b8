import { inFourLanguages } from './translation.ts';

export const format = inFourLanguages({
  en: {
    format: {
      decimal: '.',
      timeToday: 'today, {{time}}',
      timeOnDay: '{{day}}, {{time}}',
      monthRange: '{{from}} to {{to}}',
    },
    pastDay: { today: 'today', yesterday: 'yesterday', earlier: '{{days}} days ago', on: 'on {{day}}' },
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
      timeToday: 'heute, {{time}} Uhr',
      timeOnDay: '{{day}}, {{time}} Uhr',
      monthRange: '{{from}} bis {{to}}',
    },
    pastDay: { today: 'heute', yesterday: 'gestern', earlier: 'vor {{days}} Tagen', on: 'am {{day}}' },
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
      timeToday: 'hoy, {{time}}',
      timeOnDay: '{{day}}, {{time}}',
      monthRange: 'de {{from}} a {{to}}',
    },
    pastDay: { today: 'hoy', yesterday: 'ayer', earlier: 'hace {{days}} días', on: 'el {{day}}' },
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
      timeToday: 'avui, {{time}}',
      timeOnDay: '{{day}}, {{time}}',
      monthRange: '{{from}} a {{to}}',
    },
    pastDay: { today: 'avui', yesterday: 'ahir', earlier: 'fa {{days}} dies', on: 'el {{day}}' },
    age: {
      now: 'ara mateix',
      minutes: 'fa {{minutes}} min',
      hours: 'fa {{hours}} h',
      hoursMinutes: 'fa {{hours}} h {{minutes}} min',
    },
  },
});
