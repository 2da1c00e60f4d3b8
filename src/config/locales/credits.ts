import { inFourLanguages } from './translation.ts';

export const credits = inFourLanguages({
  en: {
    credits: {
      title: 'Sources',
      weather:
        'Wind and waves, from models by DWD, Météo-France, Copernicus Marine, ECMWF and NOAA. Turned into scores by this app.',
      sightings: 'Photo-verified sightings, by the observers of iNaturalist.',
      beaches: 'Beach names and positions, selected and corrected for this app.',
      ministry:
        'Further beaches and names, and their surface, length and access. The survey’s date is unknown.',
      coastline: 'The coastline, simplified, and the direction that each beach faces.',
      places: 'Names and positions of towns and resorts, rounded, and of one beach.',
      map: 'The base map, where it is shown.',
      reports: 'Flag and jellyfish reports come from people who use this app, and are not checked.',
    },
  },
  de: {
    credits: {
      title: 'Quellen',
      weather:
        'Wind und Wellen aus Modellen von DWD, Météo-France, Copernicus Marine, ECMWF und NOAA. Von dieser App in Punkte umgerechnet.',
      sightings: 'Per Foto bestätigte Sichtungen der iNaturalist-Gemeinschaft.',
      beaches: 'Namen und Lage der Strände, für diese App ausgewählt und korrigiert.',
      ministry:
        'Weitere Strände und Namen sowie Untergrund, Länge und Zugang. Das Datum der Erhebung ist unbekannt.',
      coastline: 'Die vereinfachte Küstenlinie und die Ausrichtung jedes Strandes.',
      places: 'Namen und gerundete Lage der Orte sowie Name und Lage eines Strandes.',
      map: 'Die Hintergrundkarte, sofern sie angezeigt wird.',
      reports:
        'Flaggen- und Quallenmeldungen stammen von Menschen, die diese App nutzen, und werden nicht geprüft.',
    },
  },
  es: {
    credits: {
      title: 'Fuentes',
      weather:
        'Viento y olas, de los modelos de DWD, Météo-France, Copernicus Marine, ECMWF y NOAA. Esta app los convierte en puntos.',
      sightings: 'Avistamientos verificados con foto, de la comunidad de iNaturalist.',
      beaches: 'Nombres y posiciones de las playas, seleccionados y corregidos para esta app.',
      ministry:
        'Más playas y nombres, y su composición, longitud y acceso. Se desconoce la fecha de los datos.',
      coastline: 'La línea de costa, simplificada, y la orientación de cada playa.',
      places: 'Nombres y posiciones de las localidades, redondeadas, y de una playa.',
      map: 'El mapa base, cuando se muestra.',
      reports: 'Los avisos de banderas y medusas proceden de quienes usan esta app y no se verifican.',
    },
  },
  ca: {
    credits: {
      title: 'Fonts',
      weather:
        'Vent i onades, dels models de DWD, Météo-France, Copernicus Marine, ECMWF i NOAA. Aquesta app els converteix en punts.',
      sightings: "Albiraments verificats amb foto, de la comunitat d'iNaturalist.",
      beaches: 'Noms i posicions de les platges, seleccionats i corregits per a aquesta app.',
      ministry:
        "Més platges i noms, i la composició, la llargària i l'accés. Es desconeix la data de les dades.",
      coastline: "La línia de costa, simplificada, i l'orientació de cada platja.",
      places: "Noms i posicions de les localitats, arrodonides, i d'una platja.",
      map: 'El mapa base, quan es mostra.',
      reports:
        'Els avisos de banderes i meduses provenen de les persones que fan servir aquesta app i no es verifiquen.',
    },
  },
});
