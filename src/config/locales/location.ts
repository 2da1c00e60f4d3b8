import { inFourLanguages } from './translation.ts';

export const location = inFourLanguages({
  en: {
    location: {
      title: 'See the beaches near you',
      why: 'Your location is used only on this device, to sort beaches by distance and to tell which beach you are at. It is never sent anywhere.',
      allow: 'Allow location',
      notNow: 'Not now',
      openSettings: 'Open settings',
      settingsByHand: 'Allow location for this app in your browser’s or device’s settings, then come back.',
      waiting: 'Finding your location…',
      noFix: 'Your location could not be found. Check that location services are on.',
      km: '{{km}} km',
    },
  },
  de: {
    location: {
      title: 'Strände in deiner Nähe',
      why: 'Dein Standort wird nur auf diesem Gerät genutzt, um Strände nach Entfernung zu sortieren und zu erkennen, an welchem du bist. Er wird nie gesendet.',
      allow: 'Standort erlauben',
      notNow: 'Jetzt nicht',
      openSettings: 'Einstellungen öffnen',
      settingsByHand:
        'Erlaube dieser App den Standort in den Einstellungen deines Browsers oder Geräts und komm dann zurück.',
      waiting: 'Dein Standort wird ermittelt …',
      noFix: 'Dein Standort konnte nicht ermittelt werden. Prüfe, ob die Ortungsdienste eingeschaltet sind.',
      km: '{{km}} km',
    },
  },
  es: {
    location: {
      title: 'Playas cerca de ti',
      why: 'Tu ubicación solo se usa en este dispositivo, para ordenar las playas por distancia y saber en cuál estás. Nunca se envía.',
      allow: 'Permitir la ubicación',
      notNow: 'Ahora no',
      openSettings: 'Abrir los ajustes',
      settingsByHand:
        'Permite la ubicación para esta app en los ajustes del navegador o del dispositivo y vuelve aquí.',
      waiting: 'Buscando tu ubicación…',
      noFix: 'No se ha podido obtener tu ubicación. Comprueba que la localización esté activada.',
      km: '{{km}} km',
    },
  },
  ca: {
    location: {
      title: 'Platges a prop teu',
      why: "La teva ubicació només s'utilitza en aquest dispositiu, per ordenar les platges per distància i saber a quina ets. No s'envia mai.",
      allow: 'Permet la ubicació',
      notNow: 'Ara no',
      openSettings: 'Obre la configuració',
      settingsByHand:
        'Permet la ubicació per a aquesta app a la configuració del navegador o del dispositiu i torna aquí.',
      waiting: "S'està cercant la teva ubicació…",
      noFix: "No s'ha pogut obtenir la teva ubicació. Comprova que la localització estigui activada.",
      km: '{{km}} km',
    },
  },
});
