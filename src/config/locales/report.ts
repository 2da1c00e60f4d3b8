import { inFourLanguages } from './translation.ts';

export const report = inFourLanguages({
  en: {
    report: {
      action: 'Report',
      title: 'What do you see at {{beach}}?',
      recent: 'Recent reports',
      none: 'No reports in the last {{hours}} hours.',
      loading: 'Loading reports…',
      unloaded: 'Reports could not be loaded.',
      savedList: 'Saved reports from {{when}}',
      entry: '{{type}}, {{age}}',
      type: {
        FLAG_GREEN: 'Flag green',
        FLAG_YELLOW: 'Flag yellow',
        FLAG_RED: 'Flag red',
        FLAG_JELLYFISH: 'Jellyfish flag (white and purple)',
        JELLYFISH_SEEN: 'Jellyfish seen',
        NO_JELLYFISH: 'No jellyfish',
      },
      anonymous: 'Anonymous. Everyone who views this beach will see it.',
      send: 'Send',
      sending: 'Sending…',
      onlyFromBeach: 'Reports can only be sent from the beach.',
      distance: 'You are {{km}} km away.',
      needsLocation:
        'Allow location so that this device can check that you are at the beach. Your location is never sent.',
      vagueFix: 'Your location is too imprecise to tell that you are at the beach. Turn on precise location.',
      guard: 'You can report from this beach again in {{minutes}} min.',
      status: {
        SENT: { title: 'Thanks', text: 'Your report is shown to everyone who views this beach.' },
        QUEUED: {
          title: 'Saved, not sent yet',
          text: 'It will be sent once there is a connection and the app is open, for up to {{hours}} hours.',
        },
        UNDONE: { title: 'Report withdrawn', text: 'Nobody will see it.' },
        UNCONFIRMED: {
          title: 'Report cancelled on this device',
          text: 'The server could not be reached, so a copy that had already arrived may still be shown.',
        },
        EXPIRED: {
          title: 'Report not sent',
          text: 'There was no connection within {{hours}} hours, so it was dropped.',
        },
        REFUSED: { title: 'Try again later', text: 'Your report was not accepted.' },
      },
      undo: 'Undo',
      undoFailed: 'The report could not be withdrawn and is still shown.',
    },
  },
  de: {
    report: {
      action: 'Melden',
      title: '{{beach}}: Was siehst du?',
      recent: 'Aktuelle Meldungen',
      none: 'Keine Meldungen in den letzten {{hours}} Stunden.',
      loading: 'Meldungen werden geladen …',
      unloaded: 'Die Meldungen konnten nicht geladen werden.',
      savedList: 'Gespeicherte Meldungen von {{when}}',
      entry: '{{type}}, {{age}}',
      type: {
        FLAG_GREEN: 'Grüne Flagge',
        FLAG_YELLOW: 'Gelbe Flagge',
        FLAG_RED: 'Rote Flagge',
        FLAG_JELLYFISH: 'Quallenflagge (weiß-lila)',
        JELLYFISH_SEEN: 'Quallen gesehen',
        NO_JELLYFISH: 'Keine Quallen',
      },
      anonymous: 'Anonym. Alle, die diesen Strand aufrufen, sehen die Meldung.',
      send: 'Senden',
      sending: 'Wird gesendet …',
      onlyFromBeach: 'Meldungen können nur vom Strand aus gesendet werden.',
      distance: 'Du bist {{km}} km entfernt.',
      needsLocation:
        'Erlaube den Standort, damit dieses Gerät prüfen kann, ob du am Strand bist. Dein Standort wird nie gesendet.',
      vagueFix:
        'Dein Standort ist zu ungenau, um zu erkennen, ob du am Strand bist. Schalte den genauen Standort ein.',
      guard: 'Von diesem Strand kannst du in {{minutes}} Min. wieder etwas melden.',
      status: {
        SENT: { title: 'Danke', text: 'Alle, die diesen Strand aufrufen, sehen deine Meldung.' },
        QUEUED: {
          title: 'Gespeichert, noch nicht gesendet',
          text: 'Sie wird gesendet, sobald eine Verbindung besteht und die App geöffnet ist, bis zu {{hours}} Stunden lang.',
        },
        UNDONE: { title: 'Meldung zurückgezogen', text: 'Sie wird niemandem angezeigt.' },
        UNCONFIRMED: {
          title: 'Meldung auf diesem Gerät verworfen',
          text: 'Der Server war nicht erreichbar. Falls sie dort schon angekommen ist, wird sie womöglich noch angezeigt.',
        },
        EXPIRED: {
          title: 'Meldung nicht gesendet',
          text: 'Es gab {{hours}} Stunden lang keine Verbindung, deshalb wurde sie verworfen.',
        },
        REFUSED: { title: 'Versuch es später noch einmal', text: 'Deine Meldung wurde nicht angenommen.' },
      },
      undo: 'Rückgängig',
      undoFailed: 'Die Meldung konnte nicht zurückgezogen werden und wird weiter angezeigt.',
    },
  },
  es: {
    report: {
      action: 'Avisar',
      title: '{{beach}}: ¿qué ves?',
      recent: 'Avisos recientes',
      none: 'No hay avisos en las últimas {{hours}} horas.',
      loading: 'Cargando los avisos…',
      unloaded: 'No se han podido cargar los avisos.',
      savedList: 'Avisos guardados: {{when}}',
      entry: '{{type}}, {{age}}',
      type: {
        FLAG_GREEN: 'Bandera verde',
        FLAG_YELLOW: 'Bandera amarilla',
        FLAG_RED: 'Bandera roja',
        FLAG_JELLYFISH: 'Bandera de medusas (blanca y morada)',
        JELLYFISH_SEEN: 'Medusas vistas',
        NO_JELLYFISH: 'Sin medusas',
      },
      anonymous: 'Es anónimo. Lo verá todo el que consulte esta playa.',
      send: 'Enviar',
      sending: 'Enviando…',
      onlyFromBeach: 'Los avisos solo se pueden enviar desde la playa.',
      distance: 'Estás a {{km}} km.',
      needsLocation:
        'Permite la ubicación para que este dispositivo compruebe que estás en la playa. Tu ubicación nunca se envía.',
      vagueFix:
        'Tu ubicación es demasiado imprecisa para saber si estás en la playa. Activa la ubicación precisa.',
      guard: 'Podrás volver a avisar desde esta playa dentro de {{minutes}} min.',
      status: {
        SENT: { title: 'Gracias', text: 'Todo el que consulte esta playa verá tu aviso.' },
        QUEUED: {
          title: 'Guardado, aún sin enviar',
          text: 'Se enviará cuando haya conexión y la app esté abierta, durante un máximo de {{hours}} horas.',
        },
        UNDONE: { title: 'Aviso retirado', text: 'Nadie lo verá.' },
        UNCONFIRMED: {
          title: 'Aviso cancelado en este dispositivo',
          text: 'No se ha podido contactar con el servidor. Si el aviso ya había llegado, puede que aún se muestre.',
        },
        EXPIRED: {
          title: 'Aviso no enviado',
          text: 'No ha habido conexión en {{hours}} horas y se ha descartado.',
        },
        REFUSED: { title: 'Inténtalo más tarde', text: 'Tu aviso no se ha aceptado.' },
      },
      undo: 'Deshacer',
      undoFailed: 'No se ha podido retirar el aviso y se sigue mostrando.',
    },
  },
  ca: {
    report: {
      action: 'Avisa',
      title: '{{beach}}: què hi veus?',
      recent: 'Avisos recents',
      none: 'No hi ha avisos en les darreres {{hours}} hores.',
      loading: "S'estan carregant els avisos…",
      unloaded: "No s'han pogut carregar els avisos.",
      savedList: 'Avisos desats: {{when}}',
      entry: '{{type}}, {{age}}',
      type: {
        FLAG_GREEN: 'Bandera verda',
        FLAG_YELLOW: 'Bandera groga',
        FLAG_RED: 'Bandera vermella',
        FLAG_JELLYFISH: 'Bandera de meduses (blanca i lila)',
        JELLYFISH_SEEN: 'Meduses vistes',
        NO_JELLYFISH: 'Sense meduses',
      },
      anonymous: 'És anònim. El veurà tothom que consulti aquesta platja.',
      send: 'Envia',
      sending: "S'està enviant…",
      onlyFromBeach: 'Els avisos només es poden enviar des de la platja.',
      distance: 'Ets a {{km}} km.',
      needsLocation:
        "Permet la ubicació perquè aquest dispositiu comprovi que ets a la platja. La ubicació no s'envia mai.",
      vagueFix:
        'La teva ubicació és massa imprecisa per saber si ets a la platja. Activa la ubicació precisa.',
      guard: "Podràs tornar a avisar des d'aquesta platja d'aquí a {{minutes}} min.",
      status: {
        SENT: { title: 'Gràcies', text: 'Tothom que consulti aquesta platja veurà el teu avís.' },
        QUEUED: {
          title: 'Desat, encara no enviat',
          text: "S'enviarà quan hi hagi connexió i l'app estigui oberta, durant un màxim de {{hours}} hores.",
        },
        UNDONE: { title: 'Avís retirat', text: 'No el veurà ningú.' },
        UNCONFIRMED: {
          title: 'Avís cancel·lat en aquest dispositiu',
          text: "No s'ha pogut contactar amb el servidor. Si l'avís ja hi havia arribat, pot ser que encara es mostri.",
        },
        EXPIRED: {
          title: 'Avís no enviat',
          text: "No hi ha hagut connexió en {{hours}} hores i s'ha descartat.",
        },
        REFUSED: { title: 'Torna-ho a provar més tard', text: "El teu avís no s'ha acceptat." },
      },
      undo: 'Desfés',
      undoFailed: "No s'ha pogut retirar l'avís i encara es mostra.",
    },
  },
});
