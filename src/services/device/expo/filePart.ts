import type { FilePart } from '../types';

interface FileDescriptor {
  uri: string;
  name: string;
  /** Android rejects a file part without a MIME type. */
  type: string;
}

/** React Native's FormData takes a descriptor where the DOM types, and so the API types, say Blob. */
export function createFilePart(descriptor: FileDescriptor): FilePart {
  return descriptor as unknown as FilePart;
}
