import { inFourLanguages } from './translation.ts';

export const arrival = inFourLanguages({
  en: {
    arrival: {
      title: 'Arrival notification',
      label: 'Notify me when I reach a beach',
      text: 'Shows the reading when you arrive, at most once a day. Needs notifications, and location set to “Always”.',
      needsPhone: 'This needs the phone app.',
      off: {
        notifications: 'Turned off, because notifications are not allowed.',
        location: 'Turned off, because location is not allowed.',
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
      text: 'Zeigt die Prognose bei deiner Ankunft, höchstens einmal am Tag. Dafür müssen Mitteilungen und der Standort („Immer“) erlaubt sein.',
      needsPhone: 'Dafür brauchst du die Handy-App.',
      off: {
        notifications: 'Ausgeschaltet, weil Mitteilungen nicht erlaubt sind.',
        location: 'Ausgeschaltet, weil der Standort nicht erlaubt ist.',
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
      text: 'Muestra la previsión cuando llegas, como máximo una vez al día. Necesita las notificaciones y la ubicación en «Siempre».',
      needsPhone: 'Para esto necesitas la app del móvil.',
      off: {
        notifications: 'Se ha desactivado porque las notificaciones no están permitidas.',
        location: 'Se ha desactivado porque la ubicación no está permitida.',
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
      text: 'Mostra la previsió quan hi arribes, com a màxim un cop al dia. Necessita les notificacions i la ubicació a «Sempre».',
      needsPhone: "Per a això cal l'app del mòbil.",
      off: {
        notifications: "S'ha desactivat perquè les notificacions no estan permeses.",
        location: "S'ha desactivat perquè la ubicació no està permesa.",
        backgroundLocation: "S'ha desactivat perquè la ubicació no està permesa sempre.",
        unavailable:
          "S'ha desactivat perquè aquest dispositiu no ha pogut obtenir o seguir la teva ubicació. Comprova que la localització estigui activada.",
      },
    },
  },
});
