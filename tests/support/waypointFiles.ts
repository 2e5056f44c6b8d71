export const wpt = (name: string, lat: number | string, lon: number | string, more = '') =>
  `<wpt lat="${lat}" lon="${lon}"><name>${name}</name>${more}</wpt>`;

export const gpx = (...items: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${items.join('\n')}\n</gpx>\n`;

export const placemark = (name: string, coordinates: string, more = '') =>
  `<Placemark><name>${name}</name>${more}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

export const kml = (...items: string[]) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${items.join('\n')}</Document></kml>`;

export const TRACK = '<trk><name>Drift</name><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>';
