import { inFourLanguages } from './translation.ts';

// `more` continues the sentence that `newest` begins.
export const seen = inFourLanguages({
  en: {
    seen: {
      here: {
        short: 'Jellyfish reported here {{when}}',
        newest: 'Jellyfish were reported here {{when}}',
        more_one: ', and here or nearby on 1 more day this past week',
        more_other: ', and here or nearby on {{count}} more days this past week',
      },
      nearby: {
        short: 'Jellyfish reported nearby {{when}}',
        newest: 'Jellyfish were reported {{when}} at {{beach}}, {{apart}}',
        more_one: ', and on 1 more day this past week',
        more_other: ', and on {{count}} more days this past week',
      },
      earlier_one: 'Also reported here or nearby on 1 more day this past week.',
      earlier_other: 'Also reported here or nearby on {{count}} more days this past week.',
      unverified: 'Reports are not verified.',
    },
  },
  de: {
    seen: {
      here: {
        short: '{{when}} hier Quallen gemeldet',
        newest: '{{when}} wurden hier Quallen gemeldet',
        more_one: ', hier oder in der Nähe auch an einem weiteren Tag der letzten Woche',
        more_other: ', hier oder in der Nähe auch an {{count}} weiteren Tagen der letzten Woche',
      },
      nearby: {
        short: '{{when}} Quallen in der Nähe gemeldet',
        newest: '{{when}} wurden {{apart}} Quallen gemeldet ({{beach}})',
        more_one: ', in der Nähe auch an einem weiteren Tag der letzten Woche',
        more_other: ', in der Nähe auch an {{count}} weiteren Tagen der letzten Woche',
      },
      earlier_one: 'Hier oder in der Nähe auch an einem weiteren Tag der letzten Woche gemeldet.',
      earlier_other: 'Hier oder in der Nähe auch an {{count}} weiteren Tagen der letzten Woche gemeldet.',
      unverified: 'Meldungen sind unbestätigt.',
    },
  },
  es: {
    seen: {
      here: {
        short: 'Aviso de medusas aquí {{when}}',
        newest: '{{when}} se avisó de medusas aquí',
        more_one: ', y aquí o cerca otro día de la última semana',
        more_other: ', y aquí o cerca otros {{count}} días de la última semana',
      },
      nearby: {
        short: 'Aviso de medusas cerca {{when}}',
        newest: '{{when}} se avisó de medusas en {{beach}}, {{apart}}',
        more_one: ', y en la zona otro día de la última semana',
        more_other: ', y en la zona otros {{count}} días de la última semana',
      },
      earlier_one: 'También hubo avisos aquí o cerca otro día de la última semana.',
      earlier_other: 'También hubo avisos aquí o cerca otros {{count}} días de la última semana.',
      unverified: 'Los avisos no están verificados.',
    },
  },
  ca: {
    seen: {
      here: {
        short: 'Avís de meduses aquí {{when}}',
        newest: 'Avís de meduses aquí {{when}}',
        more_one: ', i aquí o a prop un altre dia de la darrera setmana',
        more_other: ', i aquí o a prop {{count}} dies més de la darrera setmana',
      },
      nearby: {
        short: 'Avís de meduses a prop {{when}}',
        newest: 'Avís de meduses {{when}} {{apart}} ({{beach}})',
        more_one: ', i a la zona un altre dia de la darrera setmana',
        more_other: ', i a la zona {{count}} dies més de la darrera setmana',
      },
      earlier_one: 'També hi va haver avisos aquí o a prop un altre dia de la darrera setmana.',
      earlier_other: 'També hi va haver avisos aquí o a prop {{count}} dies més de la darrera setmana.',
      unverified: 'Els avisos no estan verificats.',
    },
  },
});
