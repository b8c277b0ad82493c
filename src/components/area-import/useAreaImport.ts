import { useState } from 'react';

import { parseAreaFile, validateFileMetadata } from '../../domain/area-import/areaFile';
import {
  type AreaImportErrorCode,
  getImportErrorCode,
} from '../../domain/area-import/AreaImportError';
import { createFlightOutline, type Enlargement } from '../../domain/area-import/flightOutline';
import type { ImportedShape } from '../../domain/area-import/importedShape';
import { useAdapters } from '../../platform/AdaptersContext';
import type { Position } from '../../types/geometry';

/** File providers report KML and GeoJSON under many MIME types, so the content decides. */
const ALL_CONTENT_TYPES = ['*/*'];

export type ImportStep =
  | { kind: 'selection' }
  | { kind: 'confirmation'; shape: ImportedShape; vertices: Position[]; enlargement: Enlargement }
  | { kind: 'error'; code: AreaImportErrorCode };

export interface AreaImport {
  /** Null while the dialog is closed. */
  step: ImportStep | null;
  fileName: string | null;
  shapes: ImportedShape[];
  isLoading: boolean;
  pickFile: () => Promise<void>;
  selectShape: (shape: ImportedShape) => void;
  showShapeList: () => void;
  importVertices: (vertices: Position[]) => void;
  closeDialog: () => void;
}

export function useAreaImport(onImport: (vertices: Position[]) => void): AreaImport {
  const { filePicker } = useAdapters();
  const [step, setStep] = useState<ImportStep | null>(null);
  const [fileName, setFileName] = useState<string | null>(null);
  const [shapes, setShapes] = useState<ImportedShape[]>([]);
  const [isLoading, setIsLoading] = useState(false);

  async function pickFile(): Promise<void> {
    if (isLoading) return;
    setIsLoading(true);
    try {
      const file = await filePicker.pickDocument(ALL_CONTENT_TYPES);
      if (file === null) return;
      setFileName(file.name);
      validateFileMetadata(file);
      handleShapes(parseAreaFile(await filePicker.readText(file)));
    } catch (error) {
      setShapes([]);
      showError(error);
    } finally {
      setIsLoading(false);
      filePicker.deletePickedFiles();
    }
  }

  function handleShapes(fileShapes: ImportedShape[]): void {
    setShapes(fileShapes);
    const [firstShape] = fileShapes;
    if (firstShape && fileShapes.length === 1) selectShape(firstShape);
    else showShapeList();
  }

  function selectShape(shape: ImportedShape): void {
    try {
      const { vertices, enlargement } = createFlightOutline(shape);
      if (enlargement) setStep({ kind: 'confirmation', shape, vertices, enlargement });
      else importVertices(vertices);
    } catch (error) {
      showError(error);
    }
  }

  function showShapeList(): void {
    setStep({ kind: 'selection' });
  }

  function showError(error: unknown): void {
    setStep({ kind: 'error', code: getImportErrorCode(error) });
  }

  function importVertices(vertices: Position[]): void {
    closeDialog();
    onImport(vertices);
  }

  function closeDialog(): void {
    setStep(null);
    setFileName(null);
  }

  return {
    step,
    fileName,
    shapes,
    isLoading,
    pickFile,
    selectShape,
    showShapeList,
    importVertices,
    closeDialog,
  };
}
