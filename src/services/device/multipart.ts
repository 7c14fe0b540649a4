import type { FilePart } from './types';

/**
 * The `bodySerializer` of a request that holds a `FilePart`. The generated client's own
 * serializer turns React Native's file descriptor into JSON text, because it is not a Blob.
 */
export function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  const fields = body as Record<string, FilePart | string | number | boolean | null | undefined>;
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) {
      formData.append(name, typeof value === 'object' ? value : String(value));
    }
  }
  return formData;
}
