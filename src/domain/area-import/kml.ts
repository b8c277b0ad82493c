import { kml } from '@tmcw/togeojson';
import { type Document, DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { FeatureCollection, Geometry } from 'geojson';

import { AreaImportError } from './AreaImportError';

export function convertKmlToGeoJson(text: string): FeatureCollection<Geometry | null> {
  const document = parseXml(text);
  const rootName = document.documentElement?.localName;
  if (rootName !== 'kml') {
    throw new AreaImportError('unsupportedFormat', `rootName=${rootName} is not "kml"`);
  }

  // A live NodeList would traverse the whole document again after every mutation.
  for (const ring of Array.from(document.getElementsByTagName('LinearRing'))) {
    for (const coordinates of ring.getElementsByTagName('coordinates')) {
      coordinates.textContent = normalizeCoordinates(coordinates.textContent ?? '');
    }
  }
  // togeojson also returns the boxes of image overlays and network links, marked by this property.
  const features = kml(document).features.filter(
    ({ properties }) => !properties?.['@geometry-type'],
  );
  return { type: 'FeatureCollection', features };
}

function parseXml(text: string): Document {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch (error) {
    throw new AreaImportError('malformedFile', `Invalid XML: ${String(error)}`);
  }
}

/** togeojson silently drops a tuple that it cannot parse, which would shrink the outline. */
function normalizeCoordinates(text: string): string {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').match(/\S+/g) ?? [];
  const invalidTuple = tuples.find((tuple) => !isCoordinateTuple(tuple));
  if (invalidTuple !== undefined) {
    throw new AreaImportError('malformedFile', `tuple="${invalidTuple}" is not 2 or 3 numbers`);
  }
  return tuples.join(' ');
}

function isCoordinateTuple(tuple: string): boolean {
  const values = tuple.split(',');
  return (
    [2, 3].includes(values.length) &&
    values.every((value) => value !== '' && Number.isFinite(Number(value)))
  );
}
