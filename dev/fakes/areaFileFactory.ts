import type { Position } from '../../src/types/geometry';

/** Closes `outline` and adds an altitude, as Google Earth does. */
export function buildKmlPolygon(outline: Position[]): string {
  const tuples = [...outline, ...outline.slice(0, 1)].map((vertex) => `${vertex.join(',')},312.5`);
  return `<Polygon><tessellate>1</tessellate><outerBoundaryIs><LinearRing><coordinates>
    ${tuples.join(' ')}
  </coordinates></LinearRing></outerBoundaryIs></Polygon>`;
}

export function buildPlacemark(name: string, geometry: string): string {
  return `<Placemark><name>${name}</name><styleUrl>#area</styleUrl>${geometry}</Placemark>`;
}

export function buildKml(...elements: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
  <Document>
    <name>Survey.kml</name>
    <Style id="area"><PolyStyle><color>7f00ffff</color></PolyStyle></Style>
    <Folder><name>Jobs</name><Folder><name>Spring</name>${elements.join('\n')}</Folder></Folder>
  </Document>
</kml>`;
}

/** An open ring about 900 m wide. A `lobeRatio` above 0 gives it five lobes, so it is concave. */
export function buildCurvedOutline(vertexCount: number, lobeRatio = 0): Position[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const scale = 1 + lobeRatio * Math.sin(5 * angleRad);
    return [
      6.095 + 0.006 * scale * Math.cos(angleRad),
      49.648 + 0.003 * scale * Math.sin(angleRad),
    ];
  });
}
