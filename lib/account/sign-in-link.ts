import type { Unsubscribe } from '@/lib/device';
import type { Services } from '@/lib/services';

const SIGN_IN_URL_PATTERN = /^brando:\/\/sign-in\/?\?token=([\w-]{1,256})$/;

/** Calls `listener` with the token of each sign-in link, including one that started the app. */
export function watchSignInLinks(
  { linkSource, logger }: Pick<Services, 'linkSource' | 'logger'>,
  listener: (token: string) => void,
): Unsubscribe {
  function handleUrl(url: string | null): void {
    const token = url?.match(SIGN_IN_URL_PATTERN)?.[1];
    if (token) listener(token);
  }
  linkSource
    .getInitialUrl()
    .then(handleUrl, (error: unknown) => logger.logError('Reading the initial URL failed', error));
  return linkSource.subscribe(handleUrl);
}
