import { inFourLanguages } from './translation.ts';

export const arrival = inFourLanguages({
  en: {
    arrival: {
      title: 'Arrival notification',
      label: 'Notify me when I reach a beach',
      text: 'Shows the reading when you arrive, at most once a day. Your phone may delay or skip it, above all with the app closed: no notification does not mean no jellyfish.',
      needs:
        'Needs notifications, and precise location set to “Always”. Your location is used in the background and stays on this phone.',
      paused:
        'Paused, because this device could not find or watch your location. Check that location services are on, then open the app again.',
      needsPhone: 'This needs the phone app.',
      off: {
        notifications: 'Turned off, because notifications are not allowed.',
        location: 'Turned off, because location is not allowed.',
        preciseLocation: 'Turned off, because only your approximate location is allowed.',
        backgroundLocation: 'Turned off, because location is not allowed all the time.',
        unavailable:
          'Turned off, because this device could not find or watch your location. Check that location services are on.',
      },
    },
  },
  de: {
    arrival: {
      title: 'Mitteilung bei Ankunft',
      label: 'Benachrichtigen, wenn ich einen Strand erreiche',
      text: 'Zeigt die Prognose bei deiner Ankunft, höchstens einmal am Tag. Dein Handy kann sie verzögern oder auslassen, vor allem bei geschlossener App: Auch ohne Mitteilung kann es Quallen geben.',
      needs:
        'Dafür müssen Mitteilungen und der genaue Standort („Immer“) erlaubt sein. Dein Standort wird im Hintergrund genutzt und bleibt auf diesem Gerät.',
      paused:
        'Pausiert, weil dieses Gerät deinen Standort nicht ermitteln oder verfolgen konnte. Prüfe, ob die Ortungsdienste eingeschaltet sind, und öffne die App dann erneut.',
      needsPhone: 'Dafür brauchst du die Handy-App.',
      off: {
        notifications: 'Ausgeschaltet, weil Mitteilungen nicht erlaubt sind.',
        location: 'Ausgeschaltet, weil der Standort nicht erlaubt ist.',
        preciseLocation: 'Ausgeschaltet, weil nur der ungefähre Standort erlaubt ist.',
        backgroundLocation: 'Ausgeschaltet, weil der Standort nicht immer erlaubt ist.',
        unavailable:
          'Ausgeschaltet, weil dieses Gerät deinen Standort nicht ermitteln oder verfolgen konnte. Prüfe, ob die Ortungsdienste eingeschaltet sind.',
      },
    },
  },
  es: {
    arrival: {
      title: 'Notificación al llegar',
      label: 'Notificarme al llegar a una playa',
      text: 'Muestra la previsión cuando llegas, como máximo una vez al día. El teléfono puede retrasarla u omitirla, sobre todo con la app cerrada: puede haber medusas aunque no llegue.',
      needs:
        'Necesita las notificaciones y la ubicación exacta en «Siempre». Tu ubicación se usa en segundo plano y no sale de este teléfono.',
      paused:
        'En pausa porque este dispositivo no ha podido obtener o seguir tu ubicación. Comprueba que la localización esté activada y vuelve a abrir la app.',
      needsPhone: 'Para esto necesitas la app del móvil.',
      off: {
        notifications: 'Se ha desactivado porque las notificaciones no están permitidas.',
        location: 'Se ha desactivado porque la ubicación no está permitida.',
        preciseLocation: 'Se ha desactivado porque solo está permitida la ubicación aproximada.',
        backgroundLocation: 'Se ha desactivado porque la ubicación no está permitida siempre.',
        unavailable:
          'Se ha desactivado porque este dispositivo no ha podido obtener o seguir tu ubicación. Comprueba que la localización esté activada.',
      },
    },
  },
  ca: {
    arrival: {
      title: "Notificació d'arribada",
      label: "Notifica'm quan arribi a una platja",
      text: "Mostra la previsió quan hi arribes, com a màxim un cop al dia. El telèfon la pot endarrerir o ometre, sobretot amb l'app tancada: hi pot haver meduses encara que no arribi.",
      needs:
        "Necessita les notificacions i la ubicació exacta a «Sempre». La teva ubicació es fa servir en segon pla i no surt d'aquest telèfon.",
      paused:
        "En pausa perquè aquest dispositiu no ha pogut obtenir o seguir la teva ubicació. Comprova que la localització estigui activada i torna a obrir l'app.",
      needsPhone: "Per a això cal l'app del mòbil.",
      off: {
        notifications: "S'ha desactivat perquè les notificacions no estan permeses.",
        location: "S'ha desactivat perquè la ubicació no està permesa.",
        preciseLocation: "S'ha desactivat perquè només està permesa la ubicació aproximada.",
        backgroundLocation: "S'ha desactivat perquè la ubicació no està permesa sempre.",
        unavailable:
          "S'ha desactivat perquè aquest dispositiu no ha pogut obtenir o seguir la teva ubicació. Comprova que la localització estigui activada.",
      },
    },
  },
});
