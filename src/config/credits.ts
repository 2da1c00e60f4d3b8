export const OPEN_METEO_URL = 'https://open-meteo.com/';

const CC_BY = { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const OPENSTREETMAP = {
  label: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

/** Each publisher's own wording, so it is not translated. What each source gives is in the locales. */
export const CREDITS = [
  { id: 'weather', links: [{ label: 'Weather data by Open-Meteo.com', url: OPEN_METEO_URL }, CC_BY] },
  { id: 'sightings', links: [{ label: 'iNaturalist', url: 'https://www.inaturalist.org/' }] },
  {
    id: 'beaches',
    links: [OPENSTREETMAP, { label: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' }],
  },
  {
    id: 'ministry',
    links: [
      {
        label: 'Fuente: Guía de Playas, © Ministerio para la Transición Ecológica y el Reto Demográfico',
        url: 'https://www.miteco.gob.es/',
      },
    ],
  },
  {
    id: 'coastline',
    links: [{ label: 'Obra derivada de BDLJE CC-BY 4.0 ign.es', url: 'https://www.ign.es/' }],
  },
  {
    id: 'places',
    links: [
      { label: 'GeoNames (geonames.org)', url: 'https://www.geonames.org/' },
      { label: 'NGIB, Govern de les Illes Balears (IDEIB)', url: 'https://ideib.caib.es/' },
      CC_BY,
      { label: 'Wikidata (CC0)', url: 'https://www.wikidata.org/' },
    ],
  },
  { id: 'map', links: [{ label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' }] },
  { id: 'reports', links: [] },
] as const;
