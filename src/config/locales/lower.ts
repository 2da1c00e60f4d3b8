import { inFourLanguages } from './translation.ts';

export const lower = inFourLanguages({
  en: {
    lower: {
      title: 'Lower nearby today',
      titleOn: 'Lower nearby on {{day}}',
      jump: 'See lower beaches nearby',
      none: 'We found no lower beach to suggest within {{km}} km.',
      leftOut: 'Beaches near a recent jellyfish report are left out.',
      scope: 'This compares jellyfish only, not waves or currents.',
      unchecked: 'Reports from these beaches have not been checked.',
    },
  },
  de: {
    lower: {
      title: 'Heute in der Nähe geringer',
      titleOn: 'Am {{day}} in der Nähe geringer',
      jump: 'Alternativen in der Nähe',
      none: 'Im Umkreis von {{km}} km können wir keinen Strand mit geringerem Risiko vorschlagen.',
      leftOut: 'Strände nahe einer neueren Quallenmeldung sind ausgelassen.',
      scope: 'Der Vergleich gilt nur für Quallen, nicht für Wellen oder Strömungen.',
      unchecked: 'Meldungen von diesen Stränden wurden nicht geprüft.',
    },
  },
  es: {
    lower: {
      title: 'Cerca y con menos riesgo hoy',
      titleOn: 'Cerca y con menos riesgo el {{day}}',
      jump: 'Ver alternativas cercanas',
      none: 'No podemos sugerir ninguna playa con menos riesgo en un radio de {{km}} km.',
      leftOut: 'Se omiten las playas cercanas a un aviso reciente de medusas.',
      scope: 'Solo se comparan las medusas, no el oleaje ni las corrientes.',
      unchecked: 'No se han comprobado los avisos de estas playas.',
    },
  },
  ca: {
    lower: {
      title: 'A prop i amb menys risc avui',
      titleOn: 'A prop i amb menys risc el {{day}}',
      jump: 'Mostra alternatives a prop',
      none: 'No podem suggerir cap platja amb menys risc en un radi de {{km}} km.',
      leftOut: "S'ometen les platges properes a un avís recent de meduses.",
      scope: "Només es comparen les meduses, no l'onatge ni els corrents.",
      unchecked: "No s'han comprovat els avisos d'aquestes platges.",
    },
  },
});
