export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`The download failed with HTTP status ${status}`);
  }
}
