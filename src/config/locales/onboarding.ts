import { inFourLanguages } from './translation.ts';

export const onboarding = inFourLanguages({
  en: {
    onboarding: {
      step: 'Step {{step}} of {{steps}}',
      next: 'Next',
      forecast: {
        title: 'A forecast, not an observation',
        text: 'See how likely jellyfish are at {{beaches}} beaches on Mallorca, today and for three more days, and why. Jellyfish can turn up at any level. Lifeguards and official flags come first.',
      },
      languages: {
        title: 'In your language',
        text: 'The app follows your device’s language. You can choose another here or later in Settings.',
      },
      privacy: {
        title: 'No account, no tracking',
        text: 'Your location never leaves this device. A report names its beach and carries nothing that identifies you.',
      },
    },
  },
  de: {
    onboarding: {
      step: 'Schritt {{step}} von {{steps}}',
      next: 'Weiter',
      forecast: {
        title: 'Eine Vorhersage, keine Beobachtung',
        text: 'Sieh, wie wahrscheinlich Quallen an {{beaches}} Stränden Mallorcas sind, heute und an den drei folgenden Tagen, und warum. Quallen können bei jeder Stufe auftauchen. Rettungsschwimmer und offizielle Flaggen haben Vorrang.',
      },
      languages: {
        title: 'In deiner Sprache',
        text: 'Die App folgt der Sprache deines Geräts. Du kannst hier oder später in den Einstellungen eine andere wählen.',
      },
      privacy: {
        title: 'Kein Konto, kein Tracking',
        text: 'Dein Standort verlässt dieses Gerät nie. Eine Meldung nennt ihren Strand und enthält nichts, was auf dich schließen lässt.',
      },
    },
  },
  es: {
    onboarding: {
      step: 'Paso {{step}} de {{steps}}',
      next: 'Siguiente',
      forecast: {
        title: 'Una previsión, no una observación',
        text: 'Consulta la probabilidad de medusas en {{beaches}} playas de Mallorca, hoy y los tres días siguientes, y por qué. Puede haber medusas con cualquier nivel. Los socorristas y las banderas oficiales tienen prioridad.',
      },
      languages: {
        title: 'En tu idioma',
        text: 'La app usa el idioma de tu dispositivo. Puedes elegir otro aquí o más tarde en Ajustes.',
      },
      privacy: {
        title: 'Sin cuenta y sin rastreo',
        text: 'Tu ubicación nunca sale de este dispositivo. Un aviso indica su playa y no lleva nada que te identifique.',
      },
    },
  },
  ca: {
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
  },
});
