import type { AirspaceData } from '../../domain/zones/airspaceData';
import { deserializeZone, serializeZone } from '../../domain/zones/serializedZone';
import type { FileStore } from '../../platform/adapters';
import { createDurableFile } from '../storage/durableFile';
import { STORED_FORMATS } from '../storage/storedFormats';

export interface AirspaceCache {
  /** `onCorrupt` is called at most once, after the first use of a corrupt polygon. */
  loadData(onCorrupt?: () => void): Promise<AirspaceData | null>;
  saveData(data: AirspaceData): Promise<void>;
  deleteData(): Promise<void>;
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
    async loadData(onCorrupt) {
      const [snapshot, metadata] = await Promise.all([
        snapshotFile.readValue(),
        metadataFile.readValue(),
      ]);
      if (snapshot === null) return null;
      let isCorrupt = false;

      function reportCorruption(): void {
        // Deferred, because a store must not change during the render that uses the polygon.
        if (!isCorrupt) void Promise.resolve().then(onCorrupt);
        isCorrupt = true;
      }

      const zones = snapshot.zones.map((zone) => deserializeZone(zone, reportCorruption));
      const data = { ...snapshot, zones };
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

    deleteData: () => snapshotFile.deleteValue(),
  };
}
