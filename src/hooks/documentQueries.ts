import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAdapters } from '../platform/AdaptersContext';
import { sendRequest } from '../services/api/client';
import {
  type DocumentUpload,
  downloadDocumentBase64,
  uploadDocument,
} from '../services/documents/documentTransfer';
import type { Document, DocumentDetails } from '../types/api';
import { ACCOUNT_KEY } from './accountQueries';
import { fetchAllPages } from './pagination';
import { useServices } from './useServices';

export const DOCUMENTS_KEY = ['documents'];

function getDocumentKey(id: string): string[] {
  return ['document', id];
}

/** The account's checklist and actions depend on the documents. */
function invalidateDocuments(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY });
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
}

export function useDocumentsQuery(): UseQueryResult<Document[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: DOCUMENTS_KEY,
    queryFn: () =>
      fetchAllPages((cursor) =>
        sendRequest((signal) => api.GET('/documents', { params: { query: { cursor } }, signal })),
      ),
    meta: { isPersisted: true },
  });
}

export function useDocumentQuery(id: string): UseQueryResult<Document> {
  const { api, queryClient } = useServices();

  return useQuery({
    queryKey: getDocumentKey(id),
    queryFn: () =>
      sendRequest((signal) => api.GET('/documents/{id}', { params: { path: { id } }, signal })),
    initialData: () =>
      queryClient.getQueryData<Document[]>(DOCUMENTS_KEY)?.find((document) => document.id === id),
  });
}

/** The file as Base64. It is held only in memory, and only while a screen shows it. */
export function useDocumentFileQuery({ id, uploadedAt }: Document): UseQueryResult<string> {
  const { api } = useServices();

  return useQuery({
    queryKey: ['documentFile', id, uploadedAt],
    queryFn: () => downloadDocumentBase64(api, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Unmounting cancels the upload. */
export function useUploadDocumentMutation(
  onProgress: (percent: number) => void,
): UseMutationResult<Document, Error, DocumentUpload> {
  const { apiBaseUrl, queryClient } = useServices();
  const { fileUploader } = useAdapters();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMutation({
    mutationFn(upload: DocumentUpload) {
      controllerRef.current = new AbortController();
      const cancelSignal = controllerRef.current.signal;
      onProgress(0);
      return uploadDocument(upload, { apiBaseUrl, fileUploader, cancelSignal, onProgress });
    },
    onSuccess: (document) => queryClient.setQueryData(getDocumentKey(document.id), document),
    // The server may have stored an upload whose response was lost.
    onSettled: () => invalidateDocuments(queryClient),
  });
}

export function useUpdateDocumentDetailsMutation(
  id: string,
): UseMutationResult<Document, Error, DocumentDetails> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (body: DocumentDetails) =>
      sendRequest((signal) =>
        api.PUT('/documents/{id}/details', { params: { path: { id } }, body, signal }),
      ),
    onSuccess: (document) => queryClient.setQueryData(getDocumentKey(id), document),
    onSettled: () => invalidateDocuments(queryClient),
  });
}

export function useDeleteDocumentMutation(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (id: string) =>
      sendRequest((signal) => api.DELETE('/documents/{id}', { params: { path: { id } }, signal })),
    onSettled: () => invalidateDocuments(queryClient),
  });
}
