import type { QuarterTurns, Recognizer } from './recognition';
import type { Size } from './size';
import type { Store } from './store';

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface Services {
  openStore(): Promise<Store>;
  files: Files;
  images: Images;
  scanner: Scanner;
  pdfRenderer: PdfRenderer;
  recognizer: Recognizer;
  pickers: Pickers;
  sharing: Sharing;
  system: System;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  close(): Promise<void>;
}

/** Whatever writes a file also creates the folders above it. */
export interface Files {
  /** In the private folder that is kept until the app is removed. */
  documentUri(path: string): string;
  /** In the private folder that the system may empty. */
  cacheUri(path: string): string;
  exists(uri: string): Promise<boolean>;
  /** The names in a folder. A missing folder has none. */
  list(folderUri: string): Promise<string[]>;
  read(uri: string): Promise<Uint8Array>;
  create(uri: string): Promise<FileWriter>;
  move(fromUri: string, toUri: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(uri: string): Promise<void>;
  folderBytes(folderUri: string): Promise<number>;
  freeBytes(): Promise<number>;
  /** Cache folders in which the file picker and the image library leave their working copies. */
  scratchFolders: string[];
}

export interface JpegOptions {
  /** From 0 to 1. */
  quality: number;
  longestSide?: number;
  quarterTurns?: QuarterTurns;
}

export class UnreadableImageError extends Error {}

export interface Images {
  /** Writes an upright RGB JPEG without metadata. Throws `UnreadableImageError` if the source is no image. */
  writeJpeg(sourceUri: string, targetUri: string, options: JpegOptions): Promise<Size>;
}

/** Captures are URIs of files that the caller must move or remove. Cancelling gives none. */
export interface Scanner {
  requestCameraAccess(): Promise<boolean>;
  scan(): Promise<string[]>;
  takePhoto(): Promise<string[]>;
  /** What the scanner or camera had written when the app was killed, in capture order. */
  unclaimedCaptures(): Promise<string[]>;
}

/** Page numbers count from 1. Each call rejects if the file is locked, damaged or no PDF. */
export interface PdfRenderer {
  pageCount(pdfUri: string): Promise<number>;
  /** In points, as the page is shown: cropped and rotated. */
  pageSize(pdfUri: string, pageNumber: number): Promise<Size>;
  /** Writes the page, on white, as a JPEG of exactly this size. */
  renderPage(pdfUri: string, pageNumber: number, target: Size & { uri: string; quality: number }): Promise<void>;
}

export interface PickedFile {
  /** A copy, which the caller must remove. */
  uri: string;
  name: string;
}

export interface PickedFolder {
  names(): Promise<string[]>;
  /** Copies a file in under its own name. A failed copy leaves nothing. */
  copyIn(uri: string): Promise<void>;
}

/** Cancelling gives null. */
export interface Pickers {
  pickPdf(): Promise<PickedFile | null>;
  pickFolder(): Promise<PickedFolder | null>;
}

export type ExportFormat = 'pdf' | 'txt';

export interface Sharing {
  shareFile(uri: string, format: ExportFormat): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface System {
  newId(): string;
  openSettings(): Promise<void>;
  /** Keeps the screen on until the work ends, since a sleeping phone suspends the app. */
  keepAwakeWhile<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Takes over Android's Back button until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
}
