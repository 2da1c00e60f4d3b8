import type { screens as english } from '../en/screens.ts';
import type { Translation } from '../translation.ts';

export const screens: Translation<typeof english> = {
  app: {
    name: 'Jellyfish Beach Forecast',
    back: 'Enrere',
    close: 'Tanca',
    toMap: 'Ves al mapa',
    notFound: 'Aquest enllaç no porta enlloc',
    notFoundText: 'Cerca la teva platja pel nom al mapa.',
    crashed: 'Alguna cosa ha anat malament',
    saveFailed:
      "Aquest dispositiu no ha pogut desar els canvis i es perdran quan tanquis l'app. Allibera espai.",
  },
  tabs: { map: 'Mapa', nearby: 'A prop', guide: 'Guia', settings: 'Configuració' },
  search: {
    label: 'Cerca platges',
    clear: 'Esborra la cerca',
    none: 'No hi ha cap platja amb aquest nom.',
    noneHint: 'Prova-ho amb la localitat o el municipi.',
  },
  map: {
    title: 'Meduses avui',
    all: 'Totes',
    coast: {
      NORTH: 'Nord',
      NORTH_EAST: 'Nord-est',
      EAST: 'Est',
      SOUTH: 'Sud',
      SOUTH_WEST: 'Sud-oest',
      WEST: 'Oest',
      PALMA_BAY: 'Badia de Palma',
    },
    showList: 'Mostra la llista',
    showMap: 'Mostra el mapa',
    picture: "Mapa de {{beaches}} platges segons el nivell d'avui. La llista conté les mateixes platges.",
    hint: "Toca una platja per veure'n la previsió o tria una costa per ampliar-la.",
    open: 'Mostra els detalls',
    previous: 'Platja anterior de la costa',
    next: 'Platja següent de la costa',
  },
  beach: {
    unknown: 'No coneixem aquesta platja',
    directions: 'Com arribar-hi',
    directionsFailed: "No s'ha pogut obrir cap app de mapes.",
  },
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
    vagueFix: 'La teva ubicació és massa imprecisa per saber si ets a la platja. Activa la ubicació precisa.',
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
  onboarding: {
    step: 'Pas {{step}} de {{steps}}',
    next: 'Següent',
    forecast: {
      title: 'Una previsió, no una observació',
      text: 'Consulta la probabilitat de meduses a {{beaches}} platges de Mallorca, avui i els tres dies següents, i per què. Hi pot haver meduses amb qualsevol nivell. Els socorristes i les banderes oficials tenen prioritat.',
    },
    languages: {
      title: 'En la teva llengua',
      text: "L'app fa servir la llengua del dispositiu. En pots triar una altra aquí o més tard a Configuració.",
    },
    privacy: {
      title: 'Sense compte i sense rastreig',
      text: "La teva ubicació no surt mai d'aquest dispositiu. Un avís indica la platja i no porta res que t'identifiqui.",
    },
  },
  settings: {
    language: 'Llengua',
    system: 'La del dispositiu',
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
    freshness: {
      title: 'Actualització de les dades',
      wind: 'Vent',
      waves: 'Onades',
      sightings: 'Albiraments',
      reports: 'Avisos',
      never: 'Encara sense carregar',
      stale: 'sense actualitzar',
    },
    credits: {
      title: 'Fonts',
      weather:
        'Vent i onades, dels models de DWD, Météo-France, Copernicus Marine, ECMWF i NOAA. Aquesta app els converteix en punts.',
      sightings: "Albiraments verificats amb foto, de la comunitat d'iNaturalist.",
      beaches: 'Noms i posicions de les platges, seleccionats i corregits per a aquesta app.',
      ministry: 'Més platges i noms.',
      coastline: "La línia de costa, simplificada, i l'orientació de cada platja.",
      map: 'El mapa base, quan es mostra.',
      reports:
        'Els avisos de banderes i meduses provenen de les persones que fan servir aquesta app i no es verifiquen.',
    },
    about: "Sobre l'app",
    version: 'Versió {{version}}',
  },
};
