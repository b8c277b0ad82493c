import type { AirspaceData } from '../../domain/zones/airspaceData';
import type { FileStore } from '../../platform/adapters';
import { createDurableFile } from '../storage/durableFile';

export interface AirspaceCache {
  loadData(): Promise<AirspaceData | null>;
  saveData(data: AirspaceData): Promise<void>;
}

/**
 * The snapshot takes megabytes and is rewritten only when the cursor changes. Every other sync
 * updates the small metadata file, which counts only beside the snapshot with the same cursor.
 */
export function createAirspaceCache(fileStore: FileStore): AirspaceCache {
  const snapshotFile = createDurableFile<AirspaceData>(fileStore, 'airspace-snapshot-v1');
  const metadataFile = createDurableFile<Omit<AirspaceData, 'zones'>>(
    fileStore,
    'airspace-metadata-v1',
  );
  let snapshotCursor: string | undefined;

  return {
    async loadData() {
      const [snapshot, metadata] = await Promise.all([
        snapshotFile.readValue(),
        metadataFile.readValue(),
      ]);
      if (snapshot === null) return null;
      snapshotCursor = snapshot.cursor;
      return metadata?.cursor === snapshot.cursor ? { ...snapshot, ...metadata } : snapshot;
    },

    async saveData(data) {
      if (data.cursor !== snapshotCursor) {
        await snapshotFile.writeValue(data);
        snapshotCursor = data.cursor;
      }
      const { zones, ...metadata } = data;
      await metadataFile.writeValue(metadata);
    },
  };
}
