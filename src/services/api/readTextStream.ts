/** Reads a UTF-8 stream to its end. Rejects when that takes longer than `timeoutMs`. */
export async function readTextStream(
  stream: ReadableStream<Uint8Array>,
  timeoutMs: number,
  onProgress: (receivedByteCount: number) => void,
): Promise<string> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let receivedByteCount = 0;
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    void reader.cancel();
  }, timeoutMs);

  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      text += decoder.decode(chunk.value, { stream: true });
      receivedByteCount += chunk.value.byteLength;
      onProgress(receivedByteCount);
    }
  } finally {
    clearTimeout(timer);
  }
  if (hasTimedOut) {
    throw new Error(`timeoutMs=${timeoutMs} elapsed at receivedByteCount=${receivedByteCount}`);
  }
  return text;
}
