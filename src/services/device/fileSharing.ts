export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface FileSharing {
  /** Streams `url` into a temporary file and resolves to its URI. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Opens the share sheet and resolves when it closes. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  deleteDownloads(): Promise<void>;
}
