import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Suggestion } from './models';

export type SqlValue = string | number | null;

/** One SQLite connection. Only `src/database/` calls it. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface FileReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Every method that writes creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns the URI from which an image component loads the document at `relativePath`. */
  getImageUri(relativePath: string): string;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the total size of the files below `uri`; 0 when the directory does not exist. */
  getDirectorySize(uri: string): Promise<number>;
  /** Returns null when the OS does not report the free space. */
  getAvailableBytes(): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(uri: string): Promise<FileWriter>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Succeeds when the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** The directories in which the camera, pickers, image processor and PDF renderer write temporary files. */
  temporaryDirectoryUris: readonly string[];
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** A rectangle in fractions (0 to 1) of an upright image's width and height. */
export type NormalizedRect = Rect;

export interface JpegOptions {
  /** In whole pixels; applied before `size`. */
  crop?: Rect;
  /** The exact output size in pixels. */
  size?: Size;
  /** 0 to 1. */
  quality: number;
}

/** Pixels in memory, with the EXIF orientation applied. */
export interface DecodedImage extends Size {
  /** Writes a JPEG without metadata to the cache directory and returns its URI. The caller deletes it. */
  saveJpeg(options: JpegOptions): Promise<string>;
  release(): void;
}

export interface ImageProcessor {
  /** Rejects when the file at `uri` is not a readable image. */
  open(uri: string): Promise<DecodedImage>;
}

export interface PickedPhoto {
  /** A copy in the cache directory. The caller deletes it. */
  uri: string;
  /** The picker's flat EXIF tags, whose shape differs between iOS and Android. */
  exif: Record<string, unknown> | null;
}

export interface PhotoPicker {
  /** Returns null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Returns, once, a pick that completed after Android destroyed the activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
}

export interface PermissionState {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export interface CameraHandle {
  /** Returns the URI of a JPEG in the cache directory. The caller deletes it. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** 0 (no magnification) to 1 (about 5×). */
  zoom: number;
  style: StyleProp<ViewStyle>;
  onReady(): void;
  onError(error: Error): void;
}

export interface Camera {
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface PositionFix {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  timestampMs: number;
}

export interface LocationProvider {
  requestPermission(): Promise<PermissionState>;
  isEnabled(): Promise<boolean>;
  /** Has no timeout, and can return a stale fix. */
  getCurrentFix(): Promise<PositionFix>;
}

export interface ModelRunner {
  /** Returns one buffer per output tensor. The next run can overwrite them. */
  run(input: ArrayBuffer): Promise<ArrayBuffer[]>;
}

export interface Classifier {
  /** Classifies the photo, or only `region` of it. Returns an empty list on failure. */
  classify(uri: string, region?: NormalizedRect): Promise<Suggestion[]>;
}

export interface ExportFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  shareFile(file: ExportFile): Promise<void>;
  /** Copies `file` to a directory that the user picks; false on cancellation. Null where the share sheet can save. */
  saveToDirectory: ((file: ExportFile) => Promise<boolean>) | null;
}

export interface PickedFile {
  /** Readable with `FileSystem.openReader`. Null when the file's provider failed to supply it. */
  uri: string | null;
  fileName: string;
  /** Deletes the picker's temporary copy, if it made one. Never deletes the user's file. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Returns an empty list when the user cancels. Rejects with StorageFullError when a copy does not fit. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface PdfRenderer {
  /** Renders `html` on A4 pages and returns the URI of a PDF in the cache directory. The caller deletes it. */
  renderPdf(html: string): Promise<string>;
}

export interface SvgRasterizerProps extends Size {
  /** A complete SVG document with a `viewBox`; it is drawn at `width` × `height` pixels; iOS can add 2 to each. */
  svgXml: string;
  onComplete(pngBase64: string): void;
  onError(error: Error): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  /** The picker shows and returns wall-clock fields in the device's time zone. */
  initialValue: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export type HapticKind = 'tap' | 'success' | 'error';

export interface Clock {
  getCurrentTime(): Date;
  /** Returns the device zone's offset at `instant`, in minutes east of UTC. */
  getUtcOffsetMinutes(instant: Date): number;
}

/** Every device capability that the app uses. The entry point passes it to `App`. */
export interface AppServices {
  openSqlConnection(): Promise<SqlConnection>;
  fileSystem: FileSystem;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  camera: Camera;
  location: LocationProvider;
  classifier: Classifier;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  pdfRenderer: PdfRenderer;
  /** Invisible; rasterises once when mounted. */
  SvgRasterizer: ComponentType<SvgRasterizerProps>;
  /** Open while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clock: Clock;
  playHaptic(kind: HapticKind): void;
  /** Prevents auto-lock, which suspends the app, until the returned function is called. */
  keepScreenAwake(): () => void;
  generateId(): string;
  openSystemSettings(): Promise<void>;
}
