import type { ImageSource } from 'expo-image';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Everything that needs a phone. The entry point passes one implementation to `<App>`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  haptics: Haptics;
  crashReporter: CrashReporter;
  connectivity: Connectivity;
  photos: Photos;
  documents: Documents;
  exports: Exports;
  links: Links;
  scanner: Scanner;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface TokenStorage {
  /** Rejects when the storage is unreadable, which is not a sign-out. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Haptics {
  notifySuccess(): void;
  notifyError(): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  /** `kind` and `code` are identifiers such as `logVisit` and `customer_deleted`, never user input. */
  reportFailedSync(event: { kind: string; code: string }): void;
}

export interface Connectivity {
  /** Reports the current state and each change; unknown counts as connected. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
  /** Probes again. Call it on foreground: iOS misses changes made in the background. */
  refresh(): void;
}

/**
 * The file field of a multipart body. On a phone it only describes the file, so never read it:
 * put it in the request's `body` and pass `bodySerializer: serializeMultipartBody`.
 */
export type FilePart = Blob;

export type PhotoOrigin = 'camera' | 'gallery';

export type PhotoPickResult =
  | { status: 'picked'; fileName: string }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

/** A local photo is a JPEG of at most 1280 px, kept under a relative `fileName` until it is deleted. */
export interface Photos {
  pickPhoto(origin: PhotoOrigin): Promise<PhotoPickResult>;
  /** Returns the `fileName` of a photo picked while Android destroyed the activity, or null. */
  recoverPendingPhoto(): Promise<string | null>;
  /** The URI can change between launches: store `fileName` instead. */
  getPhotoUri(fileName: string): string;
  /** Returns null when the file no longer exists. */
  getUploadPart(fileName: string): Promise<FilePart | null>;
  /** Does nothing when the file no longer exists. */
  deletePhoto(fileName: string): Promise<void>;
  /** The expo-image source of a server photo. `url` is absolute, or a path on the API server. */
  getServerPhotoSource(url: string, token: string): ImageSource;
  clearImageCaches(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  /** Null when the document provider reports no size. */
  sizeInBytes: number | null;
  /** Can be uploaded more than once. */
  part: FilePart;
}

export interface Documents {
  /** Picks a CSV or XLSX file. Returns null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: 'application/pdf' | 'text/csv';
}

/** No method reports whether the user sent anything, because Android does not say. */
export interface Exports {
  /** Prints A4 portrait with no margin, so `html` sets its own. `fileName` includes the extension. */
  createPdf(html: string, fileName: string): Promise<ExportedFile>;
  /** Writes `text` unchanged, as UTF-8. `fileName` includes the extension. */
  createCsv(text: string, fileName: string): Promise<ExportedFile>;
  /** Android rejects a second call while the share sheet is open. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Falls back to the share sheet when there is no mail composer. */
  emailFile(file: ExportedFile, message: { subject: string; body?: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Opens a `tel:` or `https:` URL. Returns false when no app opened it. */
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings, where a denied permission is granted. */
  openSettings(): Promise<void>;
}

/** Dates are ISO calendar dates (`2027-03-04`), whatever the phone's time zone. */
export interface DatePickerProps {
  isVisible: boolean;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The language of month names on iOS; Android uses the system language. */
  locale?: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export type CameraPermission =
  { status: 'granted' } | { status: 'undetermined' } | { status: 'denied'; canAskAgain: boolean };

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called once per presentation of a code, however long it stays in view. */
  onScan(code: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  getCameraPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the permission can still be requested. */
  requestCameraPermission(): Promise<CameraPermission>;
  /** Render it only while the permission is granted and its screen is focused. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
