import type { AirspaceData } from '../../domain/zones/airspaceData';
import { deserializeZone, serializeZone } from '../../domain/zones/serializedZone';
import type { FileStore } from '../../platform/adapters';
import { createDurableFile } from '../storage/durableFile';
import { STORED_FORMATS } from '../storage/storedFormats';

export interface AirspaceCache {
  loadData(): Promise<AirspaceData | null>;
  saveData(data: AirspaceData): Promise<void>;
}

/**
 * The snapshot takes megabytes and is rewritten only when the zones change. Every other sync
 * updates the small metadata file, which counts only beside the snapshot with the same cursor.
 */
export function createAirspaceCache(fileStore: FileStore): AirspaceCache {
  const snapshotFile = createDurableFile(fileStore, STORED_FORMATS.airspaceSnapshot);
  const metadataFile = createDurableFile(fileStore, STORED_FORMATS.airspaceMetadata);
  let savedSnapshot: AirspaceData | null = null;

  return {
    async loadData() {
      const [snapshot, metadata] = await Promise.all([
        snapshotFile.readValue(),
        metadataFile.readValue(),
      ]);
      if (snapshot === null) return null;
      const data = { ...snapshot, zones: snapshot.zones.map(deserializeZone) };
      savedSnapshot = data;
      return metadata?.cursor === data.cursor ? { ...data, ...metadata } : data;
    },

    async saveData(data) {
      // A full download replaces a corrupt snapshot even if their cursors are equal.
      if (data.cursor !== savedSnapshot?.cursor || data.zones !== savedSnapshot.zones) {
        await snapshotFile.writeValue({ ...data, zones: data.zones.map(serializeZone) });
        savedSnapshot = data;
      }
      const { zones, ...metadata } = data;
      await metadataFile.writeValue(metadata);
    },
  };
}
