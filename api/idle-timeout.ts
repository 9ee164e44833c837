import type { AxiosRequestConfig } from 'axios';

/**
 * Aborts the request once no response data has arrived for `timeoutMs`. Android applies axios's
 * `timeout` to the whole exchange, which a large response on a slow connection always exceeds.
 */
export async function sendWithIdleTimeout<Result>(
  timeoutMs: number,
  sendRequest: (config: AxiosRequestConfig) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer();
  try {
    return await sendRequest({
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartTimer,
    });
  } finally {
    clearTimeout(timer);
  }
}
